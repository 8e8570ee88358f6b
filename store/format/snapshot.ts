import { z } from 'zod';
import { emergencyItemSchema } from '../../domain/emergency/emergency';
import { idSchema } from '../../domain/common/fieldSchemas';
import { householdSchema } from '../../domain/household/household';
import { itemSchema } from '../../domain/items/item';
import {
  MAX_ACTIVE_ITEM_COUNT,
  MAX_EMERGENCY_ITEM_COUNT,
} from '../../domain/limits';
import type { Log } from '../../domain/common/log';
import { indexItemsById, type Records } from '../../domain/records';
import {
  getLineKey,
  type ShoppingList,
  shoppingListSchema,
} from '../../domain/shopping/shoppingLine';
import { closeUndoSchema, confirmUndoSchema } from '../../domain/stock/undo';
import { weekCloseSchema } from '../../domain/weeks/weekClose';
import {
  mapInBatches,
  type ProgressListener,
  scaleProgress,
} from '../progress';
import { parseData } from './DataError';
import type { RawSnapshot } from './migrations';

export const HISTORY_BATCH_SIZE = 20;

const isUnique = (keys: string[]) => new Set(keys).size === keys.length;
const hasUniqueIds = (records: { id: string }[]) =>
  isUnique(records.map(record => record.id));

function createListSchema(status: ShoppingList['status']) {
  return shoppingListSchema
    .extend({ status: z.literal(status) })
    .refine(list => isUnique(list.lines.map(getLineKey)), {
      error: 'lines must have unique group and itemId pairs',
    });
}

export const LOG_SCHEMAS = {
  confirmedLists: createListSchema('confirmed'),
  weekCloses: weekCloseSchema,
};

export type LogName = keyof typeof LOG_SCHEMAS;

/** The history is validated separately, in batches. */
const snapshotSchema = z
  .object({
    household: householdSchema,
    items: z
      .array(itemSchema)
      .refine(hasUniqueIds, { error: 'ids must be unique' })
      .refine(
        items =>
          items.filter(item => !item.archived).length <= MAX_ACTIVE_ITEM_COUNT,
        { error: `active item count exceeds ${MAX_ACTIVE_ITEM_COUNT}` },
      ),
    emergencyItems: z
      .array(emergencyItemSchema)
      .max(MAX_EMERGENCY_ITEM_COUNT)
      .refine(hasUniqueIds, { error: 'ids must be unique' }),
    openList: createListSchema('open').nullable(),
    receiptCorrections: z.record(z.string(), idSchema.nullable()),
    confirmUndo: confirmUndoSchema.nullable(),
    closeUndo: closeUndoSchema.nullable(),
    confirmedLists: z.array(z.unknown()),
    weekCloses: z.array(z.unknown()),
  })
  .refine(
    ({ items, openList }) =>
      !openList ||
      openList.lines.every(
        line => indexItemsById(items).get(line.itemId)?.archived === false,
      ),
    { path: ['openList'], error: 'each line must refer to an active item' },
  );

export function parseLogEntries<Entry>(
  schema: z.ZodType<Entry>,
  values: readonly unknown[],
  path: string,
  onProgress?: ProgressListener,
): Promise<Entry[]> {
  return mapInBatches(
    values,
    HISTORY_BATCH_SIZE,
    (batch, startIndex) =>
      batch.map((value, index) =>
        parseData(schema, value, `${path}.${startIndex + index}`),
      ),
    onProgress,
  );
}

function toCompleteLog<Entry>(entries: Entry[]): Log<Entry> {
  return { count: entries.length, recent: entries };
}

/** Validates a snapshot of the latest version. Throws a `DataError` that names the invalid field. */
export async function parseSnapshot(
  snapshot: RawSnapshot,
  onProgress?: ProgressListener,
): Promise<Records> {
  const records = parseData(snapshotSchema, snapshot, 'records');
  const confirmedLists = await parseLogEntries(
    LOG_SCHEMAS.confirmedLists,
    records.confirmedLists,
    'confirmedLists',
    scaleProgress(onProgress, 0, 0.5),
  );
  const weekCloses = await parseLogEntries(
    LOG_SCHEMAS.weekCloses,
    records.weekCloses,
    'weekCloses',
    scaleProgress(onProgress, 0.5, 1),
  );
  return {
    ...records,
    confirmedLists: toCompleteLog(confirmedLists),
    weekCloses: toCompleteLog(weekCloses),
  };
}
