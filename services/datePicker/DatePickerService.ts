import type { ComponentType } from 'react';

export type DatePickerProps = {
  mode: 'date' | 'time';
  title: string;
  /** The initial selection, in local time. */
  value: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
};

export interface DatePickerService {
  /** Opens when mounted. The caller unmounts it after `onConfirm` or `onCancel`. */
  Picker: ComponentType<DatePickerProps>;
}
