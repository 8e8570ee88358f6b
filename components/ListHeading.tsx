import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function ListHeading({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14 },
});
