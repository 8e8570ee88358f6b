import { Text } from './Text';

export function ListHeading({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      className="pt-3.5"
    >
      {title}
    </Text>
  );
}
