import { LOG_NAMES } from '../store/format/recordKinds';
import { Repository } from '../store/storage/Repository';

/** Returns every stored record with the complete history, or null before setup. */
export async function readStoredRecords(storage, now = new Date()) {
  const repository = new Repository(storage);
  const records = await repository.open(now);
  if (!records) return null;
  const completeRecords = { ...records };
  for (const name of LOG_NAMES) {
    const { count } = records[name];
    const recent = await repository.readLogEntries(name, 0, count);
    completeRecords[name] = { count, recent };
  }
  return completeRecords;
}
