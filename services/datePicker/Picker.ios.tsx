import { t } from '@lingui/core/macro';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SheetModal } from '../../components/SheetModal';
import type { DatePickerProps } from './DatePickerService';

export function Picker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <SheetModal
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t`Done`} onPress={() => onConfirm(selectedDate)} />
      }
    >
      <View className="items-center">
        {/* Wheels reach a date decades ahead faster than the calendar does. */}
        <DateTimePicker
          display="spinner"
          mode={mode}
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </SheetModal>
  );
}
