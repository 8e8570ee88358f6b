/** The keys that say which generation is current. */

import { z } from 'zod';
import { parseRecordText } from '../format/decodeRecords';
import { assertKnownVersion, type Migration } from '../format/migrations';
import { type ReadableStorage, readTexts } from './storageAccess';

export const ROOT_KEY = 'root';

/**
 * Exists while a generation is being replaced, so that the next launch removes
 * what an interruption left. It holds the new generation's id until the switch.
 */
export const PENDING_KEY = 'pendingGeneration';

/** Overwrites the index of a replaced generation, so that a rebuilt `root` never selects it. */
export const REPLACED_INDEX = '"replaced"';

const versionSchema = z.object({ schemaVersion: z.int().positive() });

const rootSchema = versionSchema.extend({
  /** Null before setup and after an erase. */
  generationId: z.string().nullable(),
});

export type Root = z.infer<typeof rootSchema>;

export type RootState = {
  /** Null when it is missing or damaged. */
  root: Root | null;
  hasStaleKeys: boolean;
  /** The generation whose write was interrupted. */
  pendingId: string | null;
};

const parsePendingId = (text: string | null | undefined) =>
  z.string().safeParse(parseRecordText(text)).data ?? null;

export async function readPendingId(storage: ReadableStorage) {
  const [text] = await readTexts(storage, [PENDING_KEY]);
  return parsePendingId(text);
}

/** Throws for a newer version, before its other fields are read. */
export async function readRootState(
  storage: ReadableStorage,
  migrations: readonly Migration[],
): Promise<RootState> {
  const [rootText, pendingText] = await readTexts(storage, [
    ROOT_KEY,
    PENDING_KEY,
  ]);
  const value = parseRecordText(rootText);
  const version = versionSchema.safeParse(value).data?.schemaVersion;
  if (version) assertKnownVersion(version, migrations);
  return {
    root: rootSchema.safeParse(value).data ?? null,
    hasStaleKeys: pendingText !== null,
    pendingId: parsePendingId(pendingText),
  };
}
