import { t } from '@lingui/core/macro';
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
    return {
      label: t`Servings in ${{ packSize: formatWithUnit(packSize, unit) }}`,
    };
  }
  return basis === 'per100' && !getLabelMeasure(unit)
    ? {
        label: t`Weight of ${{ oneUnit: formatWithUnit(1, unit) }}`,
        suffix: 'g',
      }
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
      error: t`That’s more than any food holds. Use the kcal figure, not kJ`,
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
  const quantity = formatWithUnit(100, getLabelMeasure(item.unit) ?? 'g');
  const amountField = getAmountField(basis, item);
  const kcalLabels = {
    per100: t`Calories in ${quantity}`,
    serving: t`Calories in a serving`,
    pack: t`Calories in ${{ quantity: formatWithUnit(item.packSize, item.unit) }}`,
  };

  function changeBasis(nextBasis: LabelBasis) {
    setBasis(nextBasis);
    setValue('amount', '');
    clearErrors();
  }

  return (
    <SheetModal
      title={item.name.trim() || t`Calories`}
      caption={t`Copy the figure from the label`}
      onClose={onClose}
      footer={
        <Button
          label={t`Use this figure`}
          busy={isSaving}
          onPress={saveLabel}
        />
      }
    >
      <SegmentedControl
        label={t`The label gives calories`}
        options={[
          { value: 'per100', label: quantity },
          { value: 'serving', label: t`Serving` },
          {
            value: 'pack',
            label: t({ message: 'Pack', context: 'a package of food' }),
          },
        ]}
        value={basis}
        onChange={changeBasis}
      />
      <FormDecimalField
        control={control}
        name="kcal"
        label={kcalLabels[basis]}
        suffix={t`kcal`}
        hint={t`As sold, not as cooked.`}
      />
      {amountField && (
        <FormDecimalField control={control} name="amount" {...amountField} />
      )}
    </SheetModal>
  );
}
