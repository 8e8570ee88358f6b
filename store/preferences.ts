import { z } from 'zod';
import { instantSchema } from '../domain/fieldSchemas';
import { WEEK_DAYS } from '../domain/household';

/** Settings of this device. They are in no backup, and stay editable while read-only. */
export const preferencesSchema = z.object({
  itemOrder: z.enum(['category', 'name', 'coverage']).default('category'),
  lastExportAt: instantSchema.nullable().default(null),
  reminder: z
    .object({
      weekDay: z.literal(WEEK_DAYS),
      hour: z.int().min(0).max(23),
      minute: z.int().min(0).max(59),
    })
    .nullable()
    .default(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
