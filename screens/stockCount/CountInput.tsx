import { t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { getFieldBoxClassName } from '../../components/Field';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { joinLabels } from '../../i18n/lists';
import { formatNumber } from '../../i18n/numbers';
import { useThemeColors } from '../../theme/colors';
import { TONE_COLORS } from '../../theme/tones';
import type { CountColumn } from './columns';
import type { CountEdits, CountRecord } from './countRecords';
import { describeMeasure } from './CountTitle';
import type { GridControl } from '../common/numberGrid/types';
import { useGridCell } from '../common/numberGrid/useGridCell';
import { isCellChanged } from '../common/numberGrid/useNumberGrid';

export type CountCellProps = {
  record: CountRecord;
  edits: CountEdits;
  control: GridControl<CountColumn['name']>;
};

export function CountInput({
  record,
  edits,
  control,
  column,
}: CountCellProps & { column: CountColumn }) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const { inputProps, error } = useGridCell(control, record, column, edits);
  const savedQuantity = record[column.name];
  const isChanged = isCellChanged(savedQuantity, edits?.[column.name]);
  const { foreground, background } = TONE_COLORS[column.tone];

  return (
    <View className="gap-0.5">
      <View
        className={clsx(getFieldBoxClassName(!!error, isFocused), 'px-1')}
        style={isChanged && !error && { backgroundColor: colors[background] }}
      >
        <TextInput
          {...inputProps}
          aria-label={joinLabels([column.getLabel(), record.item.name])}
          accessibilityHint={error ?? describeMeasure(record)}
          placeholder="0"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-11 min-w-11 flex-1"
          style={{ textAlign: 'center' }}
        />
      </View>
      {isChanged && (
        <Text variant="smallStrong" color={foreground} className="text-center">
          {t({
            message: `was ${{ number: formatNumber(savedQuantity) }}`,
            comment: 'The earlier quantity, under a narrow field',
          })}
        </Text>
      )}
    </View>
  );
}
