import { useWatch } from 'react-hook-form';
import { Field } from '../../components/Field';
import { FormDecimalField } from '../../components/FormDecimalField';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { parseDecimal } from '../../domain/common/decimal';
import { inflectNoun } from '../../i18n/numbers';
import { CaloriesField } from '../common/calories/CaloriesField';
import { toDraftItem } from './itemFormSchema';
import type { ItemFormProps } from './useItemForm';

const KIND_FIELD_LABEL = 'Listed under';
const KIND_OPTIONS = [
  { value: 'food', label: 'Food' },
  { value: 'supply', label: 'Supplies' },
] as const;

function DraftCaloriesField({ form: { control }, controller }: ItemFormProps) {
  return (
    <CaloriesField
      item={useWatch({ control, compute: toDraftItem })}
      onChange={calorieLabel => controller.setValues({ calorieLabel })}
    />
  );
}

/** The reserve settings, the barcode and the kind. */
export function DetailFields({ form, controller }: ItemFormProps) {
  const { control } = form;
  const [kind, keepsReserve, shelfLifeText] = useWatch({
    control,
    name: ['kind', 'keepsReserve', 'shelfLifeMonths'],
  });
  const switchCaption =
    kind === 'food'
      ? 'Turn off for fresh food'
      : 'Turn off to buy it only as you need it';

  return (
    <>
      <SwitchRow
        aria-label="Keep a reserve"
        accessibilityHint={switchCaption}
        title="Keep a reserve"
        caption={switchCaption}
        checked={keepsReserve}
        onChange={checked => controller.changeKeepsReserve(checked)}
      />
      {keepsReserve && (
        <FormDecimalField
          control={control}
          name="shelfLifeMonths"
          label="Shelf life"
          placeholder="Optional"
          suffix={inflectNoun(parseDecimal(shelfLifeText) ?? 0, 'month')}
          hint="Keeps the goal to what you’ll use in time."
        />
      )}
      {kind === 'food' && (
        <DraftCaloriesField form={form} controller={controller} />
      )}
      <FormTextField
        control={control}
        name="barcode"
        label="Barcode"
        placeholder="Optional"
        keyboardType="number-pad"
      />
      <Field label={KIND_FIELD_LABEL}>
        <SegmentedControl
          label={KIND_FIELD_LABEL}
          options={KIND_OPTIONS}
          value={kind}
          onChange={value => controller.changeKind(value)}
        />
      </Field>
    </>
  );
}
