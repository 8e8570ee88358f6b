/** The product specification's twelve acceptance checks, each through the whole App. */

import { act, screen } from '@testing-library/react-native';
import {
  fillField,
  flushUpdates,
  openTab,
  press,
  renderApp,
  renderFreshApp,
} from './renderApp';
import { swipeRow } from './swipeRow';

const RICE = { pantryQty: 1, reserveQty: 13 };

async function completeSetup() {
  await press('Get started');
  await fillField('Adults', '2');
  await press('Increase Children');
  await press('6 months', 'radio');
  await fillField('Extra to spend each week', '20');
  await press('Save');
  await press('Close');
}

async function addRice() {
  await press('Add item');
  await fillField('Name', 'Rice');
  await fillField('Pack size', '1');
  await fillField('Price per pack', '2');
  await fillField('Weekly use', '1');
  await fillField('In pantry', '1');
  await fillField('In reserve', '13');
  await press('Save');
}

async function addKit({ expires = null } = {}) {
  await openTab('Emergency');
  await press('Add emergency food');
  await fillField('Name', 'Family kit');
  await press('Kit', 'radio');
  await fillField('People fed per unit', '4');
  await fillField('Days per unit', '30');
  if (expires) {
    await press(/^Expiry date/);
    await fillField('Date (YYYY-MM-DD)', expires);
    await press('Done');
  }
  await press('Save');
}

/** The total is the first figure in days on the Emergency tab. */
function getEmergencyTotal() {
  return screen.getAllByText(/^\d+ days$/)[0].props.children;
}

async function swipeRice() {
  swipeRow('Rice');
  await flushUpdates();
}

test('check 1: setup leads to the empty Dashboard with progress "—"', async () => {
  const app = await renderFreshApp();
  await completeSetup();

  expect(screen.getByText('Add foods your family eats')).toBeVisible();
  expect(screen.getByText('—')).toBeVisible();
  expect((await app.readRecords()).household).toMatchObject({
    adults: 2,
    children: 1,
    targetMonths: 6,
    weeklyExtraBudget: 20,
  });
});

test('check 2: rice with 13 in reserve shows 50% and 14 weeks', async () => {
  await renderApp();
  await addRice();

  expect(screen.getByLabelText('Reserve progress')).toHaveTextContent('50%');
  expect(
    screen.getByLabelText('Everyday food, 3 months, 14 weeks'),
  ).toBeVisible();
  await openTab('Food');
  expect(screen.getByText('50% of goal')).toBeVisible();
});

test('check 3: moving 5 to the pantry works, and moving 20 is refused', async () => {
  const app = await renderApp({ items: [RICE] });
  await openTab('Food');
  await press('Reserve', 'radio');
  await swipeRice();
  await fillField('Quantity', '5');
  await press('Move');
  await swipeRice();
  await fillField('Quantity', '20');
  await press('Move');

  expect(screen.getByText('You only have 8 kg in the reserve')).toBeVisible();
  expect(await app.readItem('Rice')).toMatchObject({
    pantryQty: 6,
    reserveQty: 8,
  });
});

test('check 4: a budget of 5 buys 2 packs of the 10% item and leaves 1', async () => {
  await renderApp({
    household: { weeklyExtraBudget: 5 },
    items: [{ reserveQty: 2.6 }, { name: 'Oats', reserveQty: 15.6 }],
  });
  await openTab('Shopping');
  await press('Generate list');

  expect(
    screen.getByLabelText('packs of Rice, Reserve extra'),
  ).toHaveDisplayValue('2');
  expect(screen.queryByLabelText('packs of Oats, Reserve extra')).toBeNull();
  expect(screen.getByText('$1.00 left')).toBeVisible();
});

test('check 5: confirming adds regular packs to the pantry and extra packs to the reserve', async () => {
  const app = await renderApp({ items: [{}] });
  await openTab('Shopping');
  await press('Generate list');
  await press('Rice, Regular', 'checkbox');
  await press('Rice, Reserve extra', 'checkbox');
  await fillField('packs of Rice, Regular', '2');
  await fillField('packs of Rice, Reserve extra', '4');
  await press('Confirm purchases');
  await press('Done');

  expect(screen.getByText('List confirmed')).toBeVisible();
  expect(await app.readItem('Rice')).toMatchObject({
    pantryQty: 2,
    reserveQty: 4,
  });
  expect((await app.readRecords()).confirmedLists.recent).toMatchObject([
    { status: 'confirmed' },
  ]);
});

test('check 6: closing the week empties the pantry, then draws on the reserve', async () => {
  const app = await renderApp({ items: [{ pantryQty: 0.5, reserveQty: 3 }] });
  await press('Close week');
  await press('Close week');

  expect(await app.readItem('Rice')).toMatchObject({
    pantryQty: 0,
    reserveQty: 2.5,
  });
  expect((await app.readRecords()).weekCloses.recent).toMatchObject([
    { entries: [{ shortfall: 0 }] },
  ]);
});

test('check 7: a kit for 4 people and 30 days feeds 3 people for 40 days', async () => {
  await renderApp();
  await addKit();

  expect(getEmergencyTotal()).toBe('40 days');
});

test('check 8: an expired entry is red and left out of the total', async () => {
  await renderApp({ emergencyItems: [{ name: 'MRE case', daysPerUnit: 3 }] });
  await addKit({ expires: '2027-01-10' });

  expect(screen.getByText('Family kit')).toHaveStyle({ color: '#B0302F' });
  expect(getEmergencyTotal()).toBe('4 days');
});

test('check 9: a scan while offline fills only the barcode and says why', async () => {
  const { services } = await renderApp({
    configure: ({ productLookup }) => (productLookup.status = 'offline'),
  });
  await openTab('Food');
  await press('Add food');
  await press('Scan barcode');
  act(() =>
    services.camera.simulateScan({ code: '5012345678900', format: 'ean-13' }),
  );
  await flushUpdates();

  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('5012345678900');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('check 10: Scan receipt without camera permission explains and links to settings', async () => {
  const { services } = await renderApp({
    items: [RICE],
    configure: ({ camera }) => (camera.permissionStatus = 'denied'),
  });
  await openTab('Shopping');
  await press('Scan receipt');
  await press('Open settings');

  expect(screen.getByText('Putby needs the camera')).toBeVisible();
  expect(services.links.settingsOpenCount).toBe(1);
});

test('check 11: after the trial lapses, editing an item opens the Paywall and changes nothing', async () => {
  const app = await renderApp({
    items: [RICE],
    async prepare(session) {
      session.billing.subscription = 'trial';
      await session.advanceDays(8);
    },
  });
  const before = await app.readRecords();
  await openTab('Food');
  await press(/^Rice/);
  await press('Edit');

  expect(screen.getByText('Pick up where you left off')).toBeVisible();
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(await app.readRecords()).toEqual(before);
});

test('check 12: every record is present after the app is killed', async () => {
  const app = await renderFreshApp();
  await completeSetup();
  await addRice();
  await addKit();
  await app.relaunch();

  await openTab('Food');
  expect(
    screen.getByRole('button', { name: /^Rice.*50% of goal/ }),
  ).toBeVisible();
  await openTab('Emergency');
  expect(screen.getByText('Family kit')).toBeVisible();
});
