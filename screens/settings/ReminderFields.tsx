import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { PickerField } from '../../components/PickerField';
import { formatTime } from '../../i18n/dates';
import type { Reminder } from '../../domain/weeks/reminder';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectToday } from '../../store/selectors/records';
import { WeekDayField } from '../common/household/WeekDayField';
import { createPickerDate } from './reminderPickerDate';

type ReminderFieldsProps = {
  reminder: Reminder;
  onChange: (reminder: Reminder) => void;
};

export function ReminderFields({ reminder, onChange }: ReminderFieldsProps) {
  const { Picker } = useServices().datePicker;
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <WeekDayField
        label={t`Day`}
        value={reminder.weekDay}
        onChange={weekDay => onChange({ ...reminder, weekDay })}
      />
      <PickerField
        label={t({ message: 'Time', context: 'time of day' })}
        icon={Clock}
        valueText={formatTime(reminder)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Picker
          mode="time"
          title={t`Reminder time`}
          value={createPickerDate(reminder, today)}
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
