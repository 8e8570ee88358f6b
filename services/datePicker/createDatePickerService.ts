import type { DatePickerService } from './DatePickerService';
import { Picker } from './Picker';

export function createDatePickerService(): DatePickerService {
  return { Picker };
}
