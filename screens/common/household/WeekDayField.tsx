import { ChoiceChips } from '../../../components/ChoiceChips';
import { Field, type FieldProps } from '../../../components/Field';
import { formatShortWeekDay, formatWeekDay } from '../../../i18n/dates';
import type { Household } from '../../../domain/household/household';
import { listWeekDays } from '../../../domain/weeks/firstWeekDay';
import { getLocale } from '../../../i18n/locale';

type WeekDay = Household['weekStartDay'];

const getOptions = () =>
  listWeekDays(getLocale().regionCode).map(weekDay => ({
    value: weekDay,
    label: formatShortWeekDay(weekDay),
    accessibleName: formatWeekDay(weekDay),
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
        options={getOptions()}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
