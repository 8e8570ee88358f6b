import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { PickerField } from '../../components/PickerField';
import {
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../domain/common/dates';
import { formatFullDate } from '../../i18n/dates';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectToday } from '../../store/selectors/records';

type DateFieldProps = {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  placeholder?: string;
  hint?: string;
  error?: string;
  /** Where the picker opens while `value` is null. Defaults to today. */
  initialDate?: CalendarDate;
};

/** An optional date, chosen with the platform's picker. */
export function DateField({
  value,
  onChange,
  initialDate,
  ...fieldProps
}: DateFieldProps) {
  const { Picker } = useServices().datePicker;
  const today = useAppSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueText={value ? formatFullDate(value) : undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <Picker
          mode="date"
          title={fieldProps.label}
          value={parseCalendarDate(value ?? initialDate ?? today)}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            onChange(toCalendarDate(date));
          }}
        />
      )}
    </>
  );
}
