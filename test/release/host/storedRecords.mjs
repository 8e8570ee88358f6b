// Seeds and reads a device's storage with the working tree's own store, so that no journey depends on the stored format.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';

const ENTRY_SOURCE = `
  export { FakeStorage } from './dev/standIns/FakeStorage';
  export { createSession } from './test/factories';
  export { readStoredRecords } from './test/readStoredRecords';
`;

let evaluateModule;

/** Evaluates the modules on each call, because the factories' dates depend on the time zone. */
function loadStoreModules() {
  evaluateModule ??= compileFunction(
    buildSync({
      stdin: {
        contents: ENTRY_SOURCE,
        resolveDir: fileURLToPath(new URL('../../..', import.meta.url)),
      },
      bundle: true,
      platform: 'node',
      write: false,
    }).outputFiles[0].text,
    ['module', 'require'],
  );
  const module = {};
  evaluateModule(module, createRequire(import.meta.url));
  return module.exports;
}

/**
 * Stores a subscribed household. `household`, `items` and `emergencyItems` are as for
 * `createSession`. `prepare` acts on that session, and the device takes the session's final time.
 */
export async function seedHousehold(device, { prepare, ...seed } = {}) {
  const session = await loadStoreModules().createSession(seed);
  await prepare?.(session);
  device.storage.entries = new Map(session.storage.entries);
  device.clock.setTime(session.clock.getNow());
  device.billing.startSubscription();
}

/** Returns every stored record, or null before setup. */
export function readRecords(device) {
  const { FakeStorage, readStoredRecords } = loadStoreModules();
  return readStoredRecords(new FakeStorage(new Map(device.storage.entries)));
}
