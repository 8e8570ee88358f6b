import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldRow } from '../../components/FieldRow';
import { FormDecimalField } from '../../components/FormDecimalField';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import type { ShelfLifeUnit } from '../../domain/items/shelfLife';
import type { ItemFormProps } from './useItemForm';

const getUnitOptions = () =>
  [
    {
      value: 'day',
      label: t({ message: 'days', context: 'unit of a shelf life' }),
    },
    {
      value: 'month',
      label: t({ message: 'months', context: 'unit of a shelf life' }),
    },
    {
      value: 'year',
      label: t({ message: 'years', context: 'unit of a shelf life' }),
    },
  ] as const;

const getHints = () => ({
  fresh: t`Estimates when leftovers are past their date.`,
  rotating: t`Keeps the goal to what you’ll use in time.`,
  longTerm: t`Only dry food that is sealed without oxygen and kept cool lasts for decades.`,
});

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
          label={t`Shelf life`}
          placeholder={t`Optional`}
        />
        <SelectField
          label={t({
            message: 'Counted in',
            comment: 'Label of a choice of days, months or years',
          })}
          options={getUnitOptions()}
          value={unit}
          onChange={changeUnit}
        />
      </FieldRow>
      <Text variant="caption" color="textSecondary">
        {getHints()[storageMode]}
      </Text>
    </View>
  );
}
