/** The keys of the records within a generation. */

import { z } from 'zod';
import { countSchema, idSchema } from '../../domain/common/fieldSchemas';
import type { Records } from '../../domain/records';
import type { LogName } from '../format/snapshot';

/** Records stored under their field name in `Records`. */
export const SINGLE_RECORD_KEYS = [
  'household',
  'openList',
  'receiptCorrections',
  'confirmUndo',
  'closeUndo',
] as const satisfies (keyof Records)[];

export type CollectionName = 'items' | 'emergencyItems';

export const INDEX_KEY = 'index';

/** Lists every other key, so that launch never enumerates the history and a lost record is noticed. */
export const indexSchema = z.object({
  items: z.array(idSchema),
  emergencyItems: z.array(idSchema),
  confirmedLists: countSchema,
  weekCloses: countSchema,
});

export type RecordIndex = z.infer<typeof indexSchema>;

export function getRecordKey(
  name: CollectionName | LogName,
  idOrIndex: string | number,
): string {
  return `${name}/${idOrIndex}`;
}

export function getLogKeys(
  name: LogName,
  startIndex: number,
  endIndex: number,
) {
  return Array.from({ length: endIndex - startIndex }, (_, offset) =>
    getRecordKey(name, startIndex + offset),
  );
}

export function createIndex(records: Records): RecordIndex {
  return {
    items: records.items.map(item => item.id),
    emergencyItems: records.emergencyItems.map(entry => entry.id),
    confirmedLists: records.confirmedLists.count,
    weekCloses: records.weekCloses.count,
  };
}
