import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { loadScenario, type ScenarioName } from '../samples/scenarios';
import { FakeStorage } from '../standIns/FakeStorage';

/** Each scenario has its own database, filled on first use. Without one, it is a new installation. */
export async function openStorage(
  scenario: ScenarioName | null,
  now: Date,
  isReset: boolean,
) {
  const storage = createAsyncStorage(scenario ? `putby-${scenario}` : 'putby');
  if (isReset) await storage.clear();
  const isNew = (await storage.getAllKeys()).length === 0;
  if (scenario && isNew) {
    const sample = new FakeStorage();
    await loadScenario(scenario, sample, now);
    await storage.setMany(Object.fromEntries(sample.entries));
  }
  return { storage, isNew };
}
