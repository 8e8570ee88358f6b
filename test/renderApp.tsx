import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { createFakeServices } from '../dev/createFakeServices';
import { FakeClock } from '../dev/standIns/FakeClock';
import { FakeStorage } from '../dev/standIns/FakeStorage';
import { createSession, NOW } from './factories';
import { readStoredRecords } from './readStoredRecords';

const SETTLE_MS = 100;

/** Lets pending storage writes, timers and navigation finish. */
export function flushUpdates(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

/** Presses the one visible control with this role and accessible name. */
export async function press(name, role = 'button') {
  await user.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const openTab = name => press(name, 'tab');

/** Replaces the text of the field with this label. */
export async function fillField(label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Renders the whole App with `services`, and waits for launch to finish. */
async function launchApp(services) {
  const appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await flushUpdates();

  const readRecords = () =>
    readStoredRecords(new FakeStorage(services.storage.entries));
  return {
    services,
    readRecords,
    readItem: async name =>
      (await readRecords()).items.find(item => item.name === name),
    /** Sends `active`, `inactive` or `background` to the app. */
    async setAppState(status) {
      act(() => appStateListeners.forEach(listener => listener(status)));
      await flushUpdates();
    },
    /** Kills the app and starts it again on the same storage. */
    relaunch() {
      screen.unmount();
      return launchApp(services);
    },
  };
}

/** Launches a new installation. `configure` may change the stand-ins first. */
export function renderFreshApp({ configure = () => undefined } = {}) {
  const services = createFakeServices(new FakeClock(NOW));
  configure(services);
  return launchApp(services);
}

/**
 * Launches a subscribed household on its Dashboard. `household`, `items` and
 * `emergencyItems` are as for `createSession`. `prepare` acts on that session
 * before launch, and `configure` may change the stand-ins.
 */
export async function renderApp({
  prepare = () => undefined,
  configure = () => undefined,
  ...seed
} = {}) {
  const session = await createSession(seed);
  await prepare(session);
  const { billing, clock, storage } = session;
  const services = { ...createFakeServices(clock), billing, storage };
  configure(services);
  return launchApp(services);
}
