import { DataError } from './DataError';
import { migrateVersion1 } from './migrateVersion1';

/** A household's records as plain JSON, not yet validated. Storage and backup files share this shape. */
export type RawSnapshot = Record<string, unknown>;

export type Migration = (snapshot: RawSnapshot) => RawSnapshot;

/** The migration at index `n` turns version `n + 1` into version `n + 2`. Append only; see docs/data.md. */
export const MIGRATIONS: readonly Migration[] = [
  // The wrapper defers loading the migration's schemas until old data is opened.
  snapshot => migrateVersion1(snapshot),
];

export function getLatestVersion(migrations = MIGRATIONS): number {
  return migrations.length + 1;
}

export function migrateSnapshot(
  snapshot: RawSnapshot,
  version: number,
  migrations = MIGRATIONS,
): RawSnapshot {
  return migrations
    .slice(version - 1)
    .reduce((migrated, migrate) => migrate(migrated), snapshot);
}

export function assertKnownVersion(version: number, migrations = MIGRATIONS) {
  const latestVersion = getLatestVersion(migrations);
  if (version > latestVersion) {
    const message = `format version ${version} is newer than ${latestVersion}`;
    throw new DataError('newerVersion', message);
  }
}
