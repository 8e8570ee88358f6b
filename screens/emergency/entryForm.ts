import { z } from 'zod';
import {
  type EmergencyItemInput,
  emergencyItemInputSchema,
  MAX_EMERGENCY_VALUE,
} from '../../domain/emergency/emergency';
import { createNumberTextSchema, nameTextSchema } from '../common/formSchemas';

const DAY_RULES = { positive: true, max: MAX_EMERGENCY_VALUE };
const COUNT_RULES = { ...DAY_RULES, integer: true };

export const entryFormSchema = emergencyItemInputSchema.extend({
  name: nameTextSchema,
  units: createNumberTextSchema(COUNT_RULES),
  peoplePerUnit: createNumberTextSchema(COUNT_RULES),
  daysPerUnit: createNumberTextSchema(DAY_RULES),
});

export type EntryFormValues = z.input<typeof entryFormSchema>;

export const NEW_ENTRY_VALUES: EntryFormValues = {
  name: '',
  type: 'kit',
  units: '1',
  peoplePerUnit: '',
  daysPerUnit: '',
  expires: null,
};

export function toEntryFormValues(
  entry: EmergencyItemInput,
  formatInput: (value: number) => string,
): EntryFormValues {
  return {
    name: entry.name,
    type: entry.type,
    units: formatInput(entry.units),
    peoplePerUnit: formatInput(entry.peoplePerUnit),
    daysPerUnit: formatInput(entry.daysPerUnit),
    expires: entry.expires,
  };
}
