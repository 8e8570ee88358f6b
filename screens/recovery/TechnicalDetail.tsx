import { Text } from '../../components/Text';

export function TechnicalDetail({ detail }: { detail: string }) {
  return (
    <Text selectable variant="small" color="textSecondary">
      Technical detail: {detail}
    </Text>
  );
}
