import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CaloriesField } from '../common/calories/CaloriesField';
import { getKindOptions } from '../common/items/segmentOptions';
import { toDraftItem } from './formValues';
import { OtherPacksField } from './packs/OtherPacksField';
import { ShelfLifeField } from './ShelfLifeField';
import type { ItemFormProps } from './useItemForm';

function DraftCaloriesField({ form: { control }, controller }: ItemFormProps) {
  const draft = useWatch({ control, compute: toDraftItem });
  return (
    <CaloriesField
      item={controller.restateCalorieLabel(draft)}
      onChange={calorieLabel => controller.setValues({ calorieLabel })}
    />
  );
}

/** The shelf life, the calories, the barcode, the other packs and the kind. `itemId` is absent for a new item. */
export function DetailFields({
  form,
  controller,
  itemId,
}: ItemFormProps & { itemId?: string }) {
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  const kindLabel = t`Listed under`;

  return (
    <>
      <ShelfLifeField form={form} controller={controller} />
      {kind === 'food' && (
        <DraftCaloriesField form={form} controller={controller} />
      )}
      <FormTextField
        control={control}
        name="barcode"
        label={t`Barcode`}
        placeholder={t`Optional`}
        keyboardType="number-pad"
      />
      <OtherPacksField form={form} controller={controller} itemId={itemId} />
      <Field label={kindLabel}>
        <SegmentedControl
          label={kindLabel}
          options={getKindOptions()}
          value={kind}
          onChange={value => controller.changeKind(value)}
        />
      </Field>
    </>
  );
}
