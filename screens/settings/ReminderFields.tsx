import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { PickerField } from '../../components/PickerField';
import { formatReminderTime, toTimeOfDay } from '../../i18n/settings';
import type { Reminder } from '../../domain/weeks/reminder';
import { useServices } from '../../hooks/useServices';
import { WeekDayField } from '../common/household/WeekDayField';

type ReminderFieldsProps = {
  reminder: Reminder;
  onChange: (reminder: Reminder) => void;
};

export function ReminderFields({ reminder, onChange }: ReminderFieldsProps) {
  const { Picker } = useServices().datePicker;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <WeekDayField
        label="Day"
        value={reminder.weekDay}
        onChange={weekDay => onChange({ ...reminder, weekDay })}
      />
      <PickerField
        label="Time"
        icon={Clock}
        valueText={formatReminderTime(reminder)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Picker
          mode="time"
          title="Reminder time"
          value={toTimeOfDay(reminder)}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={time => {
            setIsPickerOpen(false);
            onChange({
              ...reminder,
              hour: time.getHours(),
              minute: time.getMinutes(),
            });
          }}
        />
      )}
    </>
  );
}
