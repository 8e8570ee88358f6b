import { msg, t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { PickerField } from '../../../components/PickerField';
import type { CalorieLabel } from '../../../domain/nutrition/calorieLabel';
import {
  getItemNutrients,
  type NutrientItem,
} from '../../../domain/nutrition/itemNutrients';
import { formatNumber, formatWithUnit } from '../../../i18n/numbers';
import { CalorieLabelSheet } from './CalorieLabelSheet';

const SOURCE_HINTS = {
  user: msg`From the label.`,
  barcode: msg`From Open Food Facts.`,
  estimate: msg`An estimate from the name and unit. Tap to use the label’s figure.`,
};

type CaloriesFieldProps = {
  item: NutrientItem;
  /** Null returns the item to its estimate. */
  onChange: (label: CalorieLabel | null) => void;
};

export function CaloriesField({ item, onChange }: CaloriesFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const nutrients = getItemNutrients(item);
  const kcal = formatNumber(
    Math.round((nutrients?.perUnit.kcal ?? 0) * item.packSize),
  );
  const packSize = formatWithUnit(item.packSize, item.unit);
  const isEstimate = nutrients?.source === 'estimate';
  const valueText = isEstimate
    ? t`About ${kcal} kcal in ${packSize}`
    : t`${kcal} kcal in ${packSize}`;

  return (
    <>
      <PickerField
        label={t`Calories`}
        icon={Pencil}
        valueText={nutrients ? valueText : undefined}
        placeholder={t`Optional`}
        hint={
          nutrients
            ? t(SOURCE_HINTS[nutrients.source])
            : t`Counts this food toward how long you could eat.`
        }
        onPress={() => setIsOpen(true)}
        onClear={isEstimate ? undefined : () => onChange(null)}
      />
      {isOpen && (
        <CalorieLabelSheet
          item={item}
          onClose={() => setIsOpen(false)}
          onSave={label => {
            onChange(label);
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}
