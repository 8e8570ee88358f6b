import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from '../../test/renderApp';

/** By default, 26 packs at 2 and a budget of 2 take 26 shops. */
async function openPlan({ items = [{}], household = {} } = {}) {
  const app = await renderApp({
    items,
    household: { weeklyExtraBudget: 2, ...household },
  });
  await press(/^Your plan/);
  return app;
}

async function pickDate(date) {
  await press('Pick a date', 'radio');
  await press(/^Reach the goal by/);
  await fillField('Date (YYYY-MM-DD)', date);
  await press('Done');
}

const getHeading = name => screen.getByRole('heading', { name });
const queryAdoptButton = () =>
  screen.queryByRole('button', { name: /^Use .* a week/ });

test('the current plan shows its date, the cost left and nothing to adopt', async () => {
  await openPlan();
  expect(getHeading('July 2027')).toBeVisible();
  expect(screen.getByText('$52 left to buy')).toBeVisible();
  expect(queryAdoptButton()).toBeNull();
});

test('the curve has a text equivalent', async () => {
  await openPlan();
  expect(
    screen.getByLabelText('Your reserve goes from 0% now to 100% in Jul 2027'),
  ).toBeVisible();
});

test('milestones are reached or dated', async () => {
  await openPlan({ items: [{ reserveQty: 5 }] });
  expect(
    screen.getByLabelText('1 month of your listed foods, Reached'),
  ).toBeVisible();
  expect(
    screen.getByLabelText('3 months of your listed foods, February 2027'),
  ).toBeVisible();
});

test('trying a budget moves the date and saves nothing', async () => {
  const { readRecords } = await openPlan();
  await fillField('Extra each week', '4');
  expect(getHeading('April 2027')).toBeVisible();
  expect(screen.getByText('3 months sooner than your $2 plan')).toBeVisible();
  expect((await readRecords()).household.weeklyExtraBudget).toBe(2);
});

test('the budget field uses the phone’s decimal separator', async () => {
  await renderApp({
    items: [{}],
    household: { weeklyExtraBudget: 12.5 },
    configure: ({ locale }) => (locale.decimalSeparator = ','),
  });
  await press(/^Your plan/);
  expect(screen.getByLabelText('Extra each week')).toHaveDisplayValue('12,50');
});

test('a second date that needs the same budget can be adopted', async () => {
  await openPlan();
  await pickDate('2027-04-05');
  await pickDate('2027-04-06');
  expect(screen.getByRole('button', { name: 'Use $4 a week' })).toBeEnabled();
});

test('one press adopts the budget that a date needs', async () => {
  const { readRecords } = await openPlan();
  await pickDate('2027-04-05');
  await press('Use $4 a week');
  expect((await readRecords()).household.weeklyExtraBudget).toBe(4);
  expect(queryAdoptButton()).toBeNull();
});

test('a failed save keeps the trial budget on offer', async () => {
  const { services } = await openPlan();
  await fillField('Extra each week', '4');
  services.storage.shouldFail = method => method === 'setMany';
  await press('Use $4 a week');
  expect(queryAdoptButton()).toBeEnabled();
});

test('a yen budget steps by 500', async () => {
  await openPlan({
    items: [{ packPrice: 600 }],
    household: { currency: 'JPY', weeklyExtraBudget: 3000 },
  });
  await press('Increase Extra each week');
  expect(queryAdoptButton()).toHaveAccessibleName('Use ¥3,500 a week');
});

test('a typed budget stops at the currency’s limit', async () => {
  await openPlan();
  await fillField('Extra each week', '20000');
  expect(queryAdoptButton()).toHaveAccessibleName('Use $10,000 a week');
});

test.each([
  ['2026-12-01', 2, 'Your next shopping trip is on January 11.'],
  ['2027-01-20', 9000, 'Even $10,000 a week wouldn’t get there by then.'],
])(
  '%s at a pack price of %p is refused with its reason',
  async (date, packPrice, reason) => {
    await openPlan({ items: [{ packPrice }] });
    await pickDate(date);
    expect(screen.getByText(reason)).toBeVisible();
    expect(queryAdoptButton()).toBeNull();
  },
);

test('without a budget, one can be tried', async () => {
  await openPlan({ household: { weeklyExtraBudget: 0 } });
  expect(getHeading('No date yet')).toBeVisible();
  await fillField('Extra each week', '2');
  expect(screen.getByText('26 weekly trips to go')).toBeVisible();
});

test('an unpriced item opens its editor', async () => {
  await openPlan({ items: [{ packPrice: 0 }] });
  await press('Rice, Add price');
  expect(screen.getByDisplayValue('Rice')).toBeVisible();
});

test.each([
  ['Choose a longer goal', { reserveQty: 300 }],
  ['Close the gap', { reserveQty: 26 }],
  ['Go to your food', { weeklyUse: 0 }],
])('with nothing to buy, the next step is "%s"', async (name, item) => {
  await openPlan({ items: [item] });
  expect(screen.getByRole('button', { name })).toBeVisible();
});
