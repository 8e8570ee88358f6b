import { plural, t } from '@lingui/core/macro';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import {
  getPackWeeks,
  isPackRateTooCoarse,
} from '../../domain/items/itemEditing';
import { getSmallerUnit } from '../../domain/units/displayUnit';
import { getPluralUnit } from '../../i18n/labels';
import { formatNumber } from '../../i18n/numbers';
import { UnitSheet } from './UnitField';

type SmallerUnitNoticeProps = {
  unit: string;
  packRate: Record<'packSize' | 'weeklyUse' | 'packWeeks', number>;
  onChangeUnit: (unit: string) => void;
};

/** Renders nothing unless the weekly use is too small to hold in the item's unit. */
export function SmallerUnitNotice({
  unit,
  packRate,
  onChangeUnit,
}: SmallerUnitNoticeProps) {
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  if (!isPackRateTooCoarse(packRate)) return null;

  const { packSize, weeklyUse } = packRate;
  const pluralUnit = getPluralUnit(unit);
  const weekCount = getPackWeeks(packSize, weeklyUse);
  const weeks = formatNumber(weekCount);
  const smallerUnit = getSmallerUnit(unit);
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
          value={unit}
          onChange={onChangeUnit}
          onClose={() => setIsChoosingUnit(false)}
        />
      )}
    </>
  );
}
