import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldRow } from '../../components/FieldRow';
import { FormDecimalField } from '../../components/FormDecimalField';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import type { ShelfLifeUnit } from '../../domain/items/shelfLife';
import type { ItemFormProps } from './useItemForm';

const UNIT_OPTIONS = [
  { value: 'day', label: 'days' },
  { value: 'month', label: 'months' },
  { value: 'year', label: 'years' },
] as const;

const HINTS = {
  fresh: 'Estimates when leftovers are past their date.',
  rotating: 'Keeps the goal to what you’ll use in time.',
  longTerm:
    'Only dry food that is sealed without oxygen and kept cool lasts for decades.',
};

export function ShelfLifeField({ form, controller }: ItemFormProps) {
  const { control } = form;
  const [storageMode, unit] = useWatch({
    control,
    name: ['storageMode', 'shelfLifeUnit'],
  });

  function changeUnit(shelfLifeUnit: ShelfLifeUnit) {
    controller.setValues({ shelfLifeUnit });
    form.clearErrors('shelfLife');
  }

  return (
    <View className="gap-1.5">
      <FieldRow>
        <FormDecimalField
          control={control}
          name="shelfLife"
          label="Shelf life"
          placeholder="Optional"
        />
        <SelectField
          label="Counted in"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={changeUnit}
        />
      </FieldRow>
      <Text variant="caption" color="textSecondary">
        {HINTS[storageMode]}
      </Text>
    </View>
  );
}
