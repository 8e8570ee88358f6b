import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { parseDecimal } from '../../domain/common/decimal';
import {
  getPackWeeks,
  isPackRateTooCoarse,
} from '../../domain/items/itemEditing';
import { getSmallerUnit } from '../../domain/units/displayUnit';
import { formatCount, inflectUnit } from '../../i18n/numbers';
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

  const pluralUnit = inflectUnit(0, values.unit);
  const nearestText = formatCount(getPackWeeks(packSize, weeklyUse), 'week');
  const smallerUnit = getSmallerUnit(values.unit);
  return (
    <>
      <Notice
        tone="warning"
        icon={Scale}
        title={`Too little to count in ${pluralUnit}`}
        text={
          weeklyUse === 0
            ? 'The weekly use would round to 0.'
            : `A pack would seem to last ${nearestText}.`
        }
        action={
          smallerUnit
            ? {
                label: `Count in ${inflectUnit(0, smallerUnit)}`,
                onPress: () => onChangeUnit(smallerUnit),
              }
            : { label: 'Smaller unit', onPress: () => setIsChoosingUnit(true) }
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
