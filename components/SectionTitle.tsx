import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type SectionTitleProps = {
  title: string;
  trailing?: ReactNode;
  className?: string;
};

export function SectionTitle({
  title,
  trailing,
  className,
}: SectionTitleProps) {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-between gap-x-3',
        className,
      )}
    >
      <Text variant="section" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
