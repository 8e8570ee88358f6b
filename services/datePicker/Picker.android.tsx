import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DatePickerProps } from './DatePickerService';

/** Opens the system dialog, which draws its own heading and so ignores `title`. */
export function Picker({ mode, value, onConfirm, onCancel }: DatePickerProps) {
  const [initialValue] = useState(value);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    let isMounted = true;
    const cancelIfMounted = () => isMounted && handleCancel();
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: cancelIfMounted,
      onError: cancelIfMounted,
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialValue]);

  return null;
}
