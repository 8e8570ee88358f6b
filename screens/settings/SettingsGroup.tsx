import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ListHeading } from '../../components/ListHeading';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';

type SettingsGroupProps = PropsWithChildren<{ title: string; note?: string }>;

export function SettingsGroup({ title, note, children }: SettingsGroupProps) {
  return (
    <View className="-mt-1.5 gap-2">
      <ListHeading title={title} />
      <RowGroup>{children}</RowGroup>
      {!!note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}
