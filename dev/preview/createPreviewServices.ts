import { createFakeServices } from '../createFakeServices';
import { PersistentFakeBilling } from '../PersistentFakeBilling';
import { type ScenarioName, SCENARIOS } from '../samples/scenarios';
import { BrowserFiles } from './BrowserFiles';
import { openStorage } from './openStorage';
import { PreviewClock } from './PreviewClock';

function getScenarioName(query: URLSearchParams): ScenarioName | null {
  const name = query.get('scenario');
  if (name === null || name in SCENARIOS) return name as ScenarioName | null;
  throw new Error(
    `scenario "${name}" is not one of ${Object.keys(SCENARIOS).join(', ')}`,
  );
}

export async function createPreviewServices(query: URLSearchParams) {
  const clock = new PreviewClock();
  const date = query.get('date');
  if (date) clock.setDate(date);

  const scenario = getScenarioName(query);
  const { storage, isNew } = await openStorage(
    scenario,
    clock.getNow(),
    query.has('reset'),
  );
  const billing = new PersistentFakeBilling(clock, storage);
  if (scenario && isNew) {
    await billing.assignSubscription(
      scenario === 'lapsed' ? 'lapsed' : 'active',
    );
  }
  return {
    ...createFakeServices(clock),
    billing,
    files: new BrowserFiles(),
    storage,
  };
}

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;
