import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { ItemIcon } from '../../components/ItemIcon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { inflectUnit } from '../../i18n/numbers';
import { ColumnLayout } from './ColumnLayout';
import { COLUMNS, useIsStacked } from './columns';
import { CountInput, type CountRowProps } from './CountInput';

export const CountRow = memo(function CountRow(rowProps: CountRowProps) {
  const { item, edits, control } = rowProps;
  const isStacked = useIsStacked();
  const invalidColumns = control.showsErrors
    ? COLUMNS.filter(({ name }) => edits?.[name]?.error)
    : [];

  return (
    <View className="gap-2 border-b border-border py-2.5">
      <View className={clsx('gap-2', !isStacked && 'flex-row items-start')}>
        <View
          className={clsx(
            'min-h-[46px] flex-row items-center gap-2.5',
            !isStacked && 'flex-1',
          )}
        >
          <ItemIcon item={item} size={38} />
          <View className="flex-1">
            <Text variant="bodyStrong">{item.name}</Text>
            <Text variant="caption" color="textSecondary">
              in {inflectUnit(0, item.unit)}
            </Text>
          </View>
        </View>
        <ColumnLayout>
          {COLUMNS.map(column => (
            <CountInput key={column.name} column={column} {...rowProps} />
          ))}
        </ColumnLayout>
      </View>
      {invalidColumns.map(({ name, label }) => (
        <Notice
          key={name}
          tone="danger"
          icon={CircleAlert}
          text={`${label}: ${edits?.[name]?.error}`}
          announced
        />
      ))}
    </View>
  );
});
