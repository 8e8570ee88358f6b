import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormDecimalField } from '../../../components/FormDecimalField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SheetModal } from '../../../components/SheetModal';
import type { ItemInput } from '../../../domain/items/item';
import {
  type CalorieLabel,
  MAX_KCAL_PER_100_GRAMS,
} from '../../../domain/nutrition/calorieLabel';
import {
  createUserLabel,
  getLabelMeasure,
  isPlausibleLabel,
  type LabelBasis,
} from '../../../domain/nutrition/labelEntry';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { inflectUnit } from '../../../i18n/labels';
import { formatWithUnit } from '../../../i18n/numbers';
import { createNumberTextSchema } from '../formSchemas';

type LabelledItem = Pick<ItemInput, 'name' | 'unit' | 'packSize'>;

type CalorieLabelSheetProps = {
  item: LabelledItem;
  onSave: (label: CalorieLabel) => unknown;
  onClose: () => void;
};

/** Returns the props of the second field, or null when `basis` needs none. */
function getAmountField(basis: LabelBasis, { unit, packSize }: LabelledItem) {
  if (basis === 'serving') {
    return { label: `Servings in ${formatWithUnit(packSize, unit)}` };
  }
  return basis === 'per100' && !getLabelMeasure(unit)
    ? { label: `Weight of one ${inflectUnit(1, unit)}`, suffix: 'g' }
    : null;
}

function createLabelFormSchema(basis: LabelBasis, item: LabelledItem) {
  return z
    .object({
      kcal: createNumberTextSchema(
        basis === 'per100' ? { max: MAX_KCAL_PER_100_GRAMS } : {},
      ),
      amount: getAmountField(basis, item)
        ? createNumberTextSchema({ positive: true })
        : z.string().transform(() => 1),
    })
    .transform(entry => createUserLabel({ basis, ...entry }, item))
    .refine(isPlausibleLabel, {
      path: ['kcal'],
      error: 'That’s more than any food holds. Use the kcal figure, not kJ',
    });
}

/** Takes a label's energy per 100 g, per serving or per pack. */
export function CalorieLabelSheet({
  item,
  onSave,
  onClose,
}: CalorieLabelSheetProps) {
  const [basis, setBasis] = useState<LabelBasis>('per100');
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: zodResolver(createLabelFormSchema(basis, item)),
    defaultValues: { kcal: '', amount: '' },
  });
  const [saveLabel, isSaving] = useBusyAction(() =>
    handleSubmit(label => onSave(label))(),
  );
  const measure = getLabelMeasure(item.unit) ?? 'g';
  const amountField = getAmountField(basis, item);
  const kcalLabels = {
    per100: `Calories in 100 ${measure}`,
    serving: 'Calories in a serving',
    pack: `Calories in ${formatWithUnit(item.packSize, item.unit)}`,
  };

  function changeBasis(nextBasis: LabelBasis) {
    setBasis(nextBasis);
    setValue('amount', '');
    clearErrors();
  }

  return (
    <SheetModal
      title={item.name.trim() || 'Calories'}
      caption="Copy the figure from the label"
      onClose={onClose}
      footer={
        <Button label="Use this figure" busy={isSaving} onPress={saveLabel} />
      }
    >
      <SegmentedControl
        label="The label gives calories"
        options={[
          { value: 'per100', label: `100 ${measure}` },
          { value: 'serving', label: 'Serving' },
          { value: 'pack', label: 'Pack' },
        ]}
        value={basis}
        onChange={changeBasis}
      />
      <FormDecimalField
        control={control}
        name="kcal"
        label={kcalLabels[basis]}
        suffix="kcal"
        hint="As sold, not as cooked."
      />
      {amountField && (
        <FormDecimalField control={control} name="amount" {...amountField} />
      )}
    </SheetModal>
  );
}
