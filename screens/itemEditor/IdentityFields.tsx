import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../components/FieldRow';
import { SelectField } from '../../components/SelectField';
import { createItemInput } from '../../domain/catalog/createItemInput';
import { formatCategory } from '../../i18n/labels';
import { CATEGORIES } from '../../domain/items/categories';
import { type Suggestion } from '../../domain/catalog/suggestions';
import { getUnitSystem } from '../../domain/units/units';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import {
  selectActiveItems,
  selectHousehold,
} from '../../store/selectors/records';
import { NameField } from './NameField';
import { UnitField } from './UnitField';
import type { ItemFormProps } from './useItemForm';

type IdentityFieldsProps = ItemFormProps & {
  isNew: boolean;
  onChangeUnit: (unit: string) => void;
};

/** The name, category and unit. */
export function IdentityFields({
  form: { control },
  controller,
  isNew,
  onChangeUnit,
}: IdentityFieldsProps) {
  const { locale } = useServices();
  const household = useAppSelector(selectHousehold);
  const items = useAppSelector(selectActiveItems);
  const [kind, category, unit] = useWatch({
    control,
    name: ['kind', 'category', 'unit'],
  });

  const categories = new Set([
    ...CATEGORIES[kind],
    ...items.filter(item => item.kind === kind).map(item => item.category),
    category,
  ]);

  function applySuggestion(suggestion: Suggestion) {
    const unitSystem = getUnitSystem(locale.getRegionCode());
    controller.applySuggestion(
      createItemInput(suggestion, household, unitSystem),
    );
  }

  return (
    <>
      <NameField
        control={control}
        onSelectSuggestion={isNew ? applySuggestion : undefined}
      />
      <FieldRow>
        <SelectField
          label={t`Category`}
          options={[...categories].map(value => ({
            value,
            label: formatCategory(value),
          }))}
          value={category}
          onChange={value => controller.setValues({ category: value })}
        />
        <UnitField value={unit} onChange={onChangeUnit} />
      </FieldRow>
    </>
  );
}
