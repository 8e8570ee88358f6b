import { plural, t } from '@lingui/core/macro';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { parseDecimal } from '../../domain/common/decimal';
import {
  getPackWeeks,
  isPackRateTooCoarse,
} from '../../domain/items/itemEditing';
import { getSmallerUnit } from '../../domain/units/displayUnit';
import { getPluralUnit } from '../../i18n/labels';
import { formatNumber } from '../../i18n/numbers';
import type { ItemFormValues } from './itemFormSchema';
import { UnitSheet } from './UnitField';

type SmallerUnitNoticeProps = {
  values: ItemFormValues;
  onChangeUnit: (unit: string) => void;
};

/** Renders nothing unless the weekly use is too small to hold in the item's unit. */
export function SmallerUnitNotice({
  values,
  onChangeUnit,
}: SmallerUnitNoticeProps) {
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  const packSize = parseDecimal(values.packSize) ?? 0;
  const weeklyUse = parseDecimal(values.weeklyUse) ?? 0;
  const packWeeks = parseDecimal(values.packWeeks) ?? 0;
  if (!isPackRateTooCoarse({ packSize, weeklyUse, packWeeks })) return null;

  const pluralUnit = getPluralUnit(values.unit);
  const weekCount = getPackWeeks(packSize, weeklyUse);
  const weeks = formatNumber(weekCount);
  const smallerUnit = getSmallerUnit(values.unit);
  return (
    <>
      <Notice
        tone="warning"
        icon={Scale}
        title={t`Too little to count in ${pluralUnit}`}
        text={
          weeklyUse === 0
            ? t`The weekly use would round to 0.`
            : plural(weekCount, {
                one: `A pack would seem to last ${weeks} week.`,
                other: `A pack would seem to last ${weeks} weeks.`,
              })
        }
        action={
          smallerUnit
            ? {
                label: t`Count in ${{ pluralUnit: getPluralUnit(smallerUnit) }}`,
                onPress: () => onChangeUnit(smallerUnit),
              }
            : { label: t`Smaller unit`, onPress: () => setIsChoosingUnit(true) }
        }
      />
      {isChoosingUnit && (
        <UnitSheet
          value={values.unit}
          onChange={onChangeUnit}
          onClose={() => setIsChoosingUnit(false)}
        />
      )}
    </>
  );
}
