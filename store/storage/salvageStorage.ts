import { z } from 'zod';
import {
  removeDanglingReferences,
  repairLostCloses,
  repairLostLists,
  repairLostLocations,
} from '../../domain/backup/repairRecords';
import type { Timestamp } from '../../domain/common/dates';
import { nameSchema } from '../../domain/common/fieldSchemas';
import { createPlaceholderHousehold } from '../../domain/household/placeholderHousehold';
import type { Records } from '../../domain/records';
import type { ShoppingList } from '../../domain/shopping/shoppingLine';
import type { DamagedRecord } from '../damageReport';
import { parseRecordText } from '../format/decodeRecords';
import {
  assertKnownVersion,
  getLatestVersion,
  type Migration,
} from '../format/migrations';
import { readRecordSet, type RecordSet } from '../format/readRecordSet';
import type { LogName, RecordEntry } from '../format/recordKinds';
import type { ProgressListener } from '../progress';
import { getRecordKey, INDEX_KEY, parseIndex } from './layout';
import { createGenerationSource } from './readGeneration';
import { findGeneration, rebuildIndex } from './rebuildIndex';
import { readRootState, ROOT_KEY } from './root';
import type { ReadableStorage } from './storageAccess';

export type SalvageResult = {
  /** Null when storage holds no generation. */
  recordSet: RecordSet | null;
  damagedRecords: DamagedRecord[];
  /** The storage keys that hold damaged text. */
  damagedKeys: string[];
};

const namedRecordSchema = z.object({ name: nameSchema });

function repairRecords(
  intact: Records,
  lostRecords: readonly RecordEntry[],
  now: Timestamp,
) {
  const getLostIndexes = (name: LogName) =>
    lostRecords.filter(({ kind }) => kind === name).map(({ id }) => Number(id));
  const lostHousehold = lostRecords.find(({ kind }) => kind === 'household');

  let records = intact;
  if (lostHousehold) {
    const household = createPlaceholderHousehold(
      records,
      now,
      lostHousehold.value,
    );
    records = repairLostLocations({ ...records, household }, now);
  }
  records = repairLostLists(records, getLostIndexes('confirmedLists'));
  records = repairLostCloses(records, getLostIndexes('weekCloses'), now);
  return removeDanglingReferences(records);
}

/** Returns the name that the newest list has for each item id. */
async function findListedNames({ records, streamHistory }: RecordSet) {
  const namesById = new Map<unknown, string>();
  const addNames = (list: ShoppingList | null) =>
    list?.lines.forEach(line => namesById.set(line.itemId, line.name));
  await streamHistory?.(async entries => {
    for (const { kind, value } of entries) {
      if (kind === 'confirmedLists') addNames(value as ShoppingList);
    }
  });
  [...records.confirmedLists.recent, records.openList].forEach(addNames);
  return namesById;
}

async function describeLostRecords(
  recordSet: RecordSet,
  lostRecords: readonly RecordEntry[],
) {
  const hasLostItem = lostRecords.some(({ kind }) => kind === 'items');
  const namesById = hasLostItem ? await findListedNames(recordSet) : null;
  return lostRecords.map(({ kind, id, value }): DamagedRecord => ({
    kind,
    name: namesById?.get(id) ?? namedRecordSchema.safeParse(value).data?.name,
  }));
}

/** Reads every intact record, of any known version, and lists the others. Writes nothing. */
export async function salvageStorage(
  storage: ReadableStorage,
  { migrations, now }: { migrations: readonly Migration[]; now: Timestamp },
  onProgress?: ProgressListener,
): Promise<SalvageResult> {
  const rootState = await readRootState(storage, migrations);
  const { root } = rootState;
  const storageKeys = await storage.getAllKeys();
  const generation = await findGeneration(storage, storageKeys, rootState);
  const isRootIntact = root?.generationId === (generation?.id ?? null);
  const rootKeys = isRootIntact
    ? []
    : storageKeys.filter(key => key === ROOT_KEY);
  if (!generation)
    return { recordSet: null, damagedRecords: [], damagedKeys: rootKeys };

  const [indexText] = await generation.readTexts([INDEX_KEY]);
  const storedIndex = parseIndex(
    parseRecordText(indexText),
    root?.schemaVersion ?? 1,
  );
  // When neither has the version, no migration runs: repeating one could overwrite newer fields.
  const version =
    storedIndex?.schemaVersion ??
    root?.schemaVersion ??
    getLatestVersion(migrations);
  assertKnownVersion(version, migrations);
  const index = storedIndex ?? (await rebuildIndex(generation, storageKeys));

  const lostRecords: RecordEntry[] = [];
  const intactSet = await readRecordSet(
    await createGenerationSource(generation, index, version),
    { version, migrations, onInvalid: record => lostRecords.push(record) },
    onProgress,
  );
  const lostKeys = [
    ...(storedIndex ? [] : [INDEX_KEY]),
    ...lostRecords.map(getRecordKey),
  ];
  return {
    recordSet: {
      ...intactSet,
      records: repairRecords(intactSet.records, lostRecords, now),
    },
    damagedRecords: await describeLostRecords(intactSet, lostRecords),
    damagedKeys: [
      ...rootKeys,
      ...generation.findStorageKeys(storageKeys, lostKeys),
    ],
  };
}
