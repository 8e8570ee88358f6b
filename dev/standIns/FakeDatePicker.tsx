import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { SheetModal } from '../../components/SheetModal';
import { TextField } from '../../components/TextField';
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
  const [error, setError] = useState<string>();

  function confirmText() {
    const date = parse(text.trim(), pattern, value);
    // date-fns also accepts fewer digits than the pattern has, such as the year 27.
    if (isValid(date) && text.trim().length === pattern.length) onConfirm(date);
    else setError(`Enter it like ${format(value, pattern)}.`);
  }

  return (
    <SheetModal
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={confirmText} />}
    >
      <TextField
        label={label}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={confirmText}
      />
    </SheetModal>
  );
}

export class FakeDatePicker implements DatePickerService {
  Picker = Picker;
}
