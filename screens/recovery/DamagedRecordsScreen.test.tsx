import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/renderApp';
import { DAMAGED_TEXT, damageKey } from '../../test/storageKeys';

const launchDamaged = pattern =>
  renderApp({
    items: [{}, { name: 'Oats' }],
    prepare: session => session.simulateWeeks(1),
    configure: ({ storage }) => damageKey(storage, pattern),
  });

test('the Dashboard names a damaged item until it is acknowledged', async () => {
  const app = await launchDamaged(/items\//);
  expect(screen.getByText(/Set aside: Rice\./)).toBeOnTheScreen();
  await press('Details');
  await press('Got it');
  await app.relaunch();
  expect(screen.queryByText(/Set aside/)).toBeNull();
});

test('an export names what it left out', async () => {
  await launchDamaged(/items\//);
  await press('Settings');
  await press('Export backup');
  expect(
    screen.getByText(/^Backup exported, without .*: Rice$/),
  ).toBeOnTheScreen();
});

test('deleting what was set aside removes its text', async () => {
  const { services } = await launchDamaged(/items\//);
  await press('Details');
  await press('Delete what was set aside');
  await press('Delete');
  expect([...services.storage.entries.values()]).not.toContain(DAMAGED_TEXT);
});

test('a damaged household is set up again and keeps its items', async () => {
  const app = await launchDamaged(/household$/);
  await press('Set up again');
  await press('Save');
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  expect(await app.readItem('Rice')).toBeDefined();
});
