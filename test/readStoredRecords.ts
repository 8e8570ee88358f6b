import { Repository } from '../store/storage/Repository';

/** Returns every stored record with the complete history, or null before setup. */
export async function readStoredRecords(storage) {
  const repository = new Repository(storage);
  const records = await repository.open(() => undefined);
  return records && repository.readCompleteRecords();
}
