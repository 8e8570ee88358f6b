import { t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { ItemIcon } from '../../components/ItemIcon';
import { Notice } from '../../components/Notice';
import { ColumnLayout } from './ColumnLayout';
import { COLUMNS, useIsStacked } from './columns';
import { type CountCellProps, CountInput } from './CountInput';
import type { CountEdits, CountRecord } from './countRecords';
import { CountTitle } from './CountTitle';

type CountRowProps = CountCellProps & {
  onToggleMeasure: (record: CountRecord, edits: CountEdits) => void;
};

export const CountRow = memo(function CountRow({
  onToggleMeasure,
  ...cellProps
}: CountRowProps) {
  const { record, edits, control } = cellProps;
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
          <ItemIcon item={record.item} size={38} />
          <CountTitle
            record={record}
            onToggleMeasure={() => onToggleMeasure(record, edits)}
          />
        </View>
        <ColumnLayout>
          {COLUMNS.map(column => (
            <CountInput key={column.name} column={column} {...cellProps} />
          ))}
        </ColumnLayout>
      </View>
      {invalidColumns.map(({ name, getLabel }) => (
        <Notice
          key={name}
          tone="danger"
          icon={CircleAlert}
          text={t`${{ label: getLabel() }}: ${{ error: edits?.[name]?.error ?? '' }}`}
          announced
        />
      ))}
    </View>
  );
});
