import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Button, Modal, Text, TextInput, View } from 'react-native';
import type {
  DatePickerProps,
  DatePickerService,
} from '../../services/datePicker/DatePickerService';

const FIELDS = {
  date: { pattern: 'yyyy-MM-dd', label: 'Date (YYYY-MM-DD)' },
  time: { pattern: 'HH:mm', label: 'Time (HH:MM)' },
};

function Picker({ mode, title, value, onConfirm, onCancel }: DatePickerProps) {
  const { pattern, label } = FIELDS[mode];
  const [text, setText] = useState(format(value, pattern));
  const date = parse(text, pattern, value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View className="mt-auto gap-3 bg-surface p-5">
        <Text role="heading">{title}</Text>
        <TextInput aria-label={label} value={text} onChangeText={setText} />
        <Button
          title="Done"
          disabled={!isValid(date)}
          onPress={() => onConfirm(date)}
        />
        <Button title="Cancel" onPress={onCancel} />
      </View>
    </Modal>
  );
}

export class FakeDatePicker implements DatePickerService {
  Picker = Picker;
}
