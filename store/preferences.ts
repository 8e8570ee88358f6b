import { z } from 'zod';
import { instantSchema } from '../domain/common/fieldSchemas';
import { ITEM_ORDERS } from '../domain/items/inventory';
import { reminderSchema } from '../domain/weeks/reminder';

/** Settings of this device. They are in no backup, and stay editable while read-only. */
export const preferencesSchema = z.object({
  hidesCheckedLines: z.boolean().default(false),
  itemOrder: z.enum(ITEM_ORDERS).default('category'),
  lastExportAt: instantSchema.nullable().default(null),
  reminder: reminderSchema.nullable().default(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
