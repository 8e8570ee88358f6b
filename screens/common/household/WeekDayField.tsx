import { ChoiceChips } from '../../../components/ChoiceChips';
import { Field, type FieldProps } from '../../../components/Field';
import { WEEK_DAY_NAMES } from '../../../i18n/dates';
import type { Household } from '../../../domain/household/household';

type WeekDay = Household['weekStartDay'];

const OPTIONS = ([1, 2, 3, 4, 5, 6, 0] as const).map(weekDay => ({
  value: weekDay,
  label: WEEK_DAY_NAMES[weekDay].slice(0, 3),
  accessibleName: WEEK_DAY_NAMES[weekDay],
}));

type WeekDayFieldProps = FieldProps & {
  value: WeekDay;
  onChange: (weekDay: WeekDay) => void;
};

export function WeekDayField({
  value,
  onChange,
  ...fieldProps
}: WeekDayFieldProps) {
  return (
    <Field {...fieldProps}>
      <ChoiceChips
        label={fieldProps.label}
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
