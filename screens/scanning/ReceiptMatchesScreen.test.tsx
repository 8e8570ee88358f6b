import { screen } from '@testing-library/react-native';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';

const RECEIPT = [
  'CORNER MARKET',
  'LONG GRAIN RICE 4.38',
  '2 @ 2.19',
  'HONEY GLOW 4.99',
  'ZORBO 3.50',
  'TOTAL 12.87',
];

async function openReview({
  lines = RECEIPT,
  extraItems = [],
  prepare = () => undefined,
} = {}) {
  const app = await renderApp({
    household: { weeklyExtraBudget: 0 },
    items: [{}, { name: 'Honey' }, { name: 'Oats' }, ...extraItems],
    async prepare(session) {
      await session.actions.generateList();
      await prepare(session);
    },
  });
  async function scanReceipt(nextLines = lines) {
    app.services.receiptOcr.lines = nextLines;
    await press('Scan receipt');
    await press('Take photo');
    await press('Done');
  }
  async function readChecks() {
    const { openList } = await app.readRecords();
    return openList.lines
      .filter(line => line.checked)
      .map(line => `${line.name} ${line.boughtPacks}`);
  }
  await openTab('Shopping');
  await scanReceipt();
  return { ...app, scanReceipt, readChecks };
}

const getRow = name => screen.getByRole('button', { name });
const listLines = () =>
  screen
    .getAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);

test('lines are grouped, and only confident matches are checked', async () => {
  await openReview();
  for (const name of ['Matched', 'Not sure', 'Not tracked']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
  expect(getRow(/LONG GRAIN/)).toHaveTextContent(
    'Rice × 2100%Was $2.00LONG GRAIN RICE$4.38',
  );
  expect(screen.getByText('Adds up')).toBeOnTheScreen();
  expect(screen.getByText('Honey?')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});

test('applying checks the list, keeps the old price and returns to Shopping', async () => {
  const { readItem, readChecks } = await openReview();
  await press('Apply 1 match');
  expect(await readChecks()).toEqual(['Rice 2']);
  expect((await readItem('Rice')).packPrice).toBe(2);
  expect(screen.getByText('Checked 1 item on your list')).toBeOnTheScreen();
  expect(getRow('Scan receipt')).toBeOnTheScreen();
});

test('checks decide what is applied', async () => {
  const { readChecks } = await openReview();
  await press('HONEY GLOW 4.99', 'checkbox');
  await press('LONG GRAIN RICE 4.38', 'checkbox');
  await press('Apply 1 match');
  expect(await readChecks()).toEqual(['Honey 1']);
});

test('edits move no row', async () => {
  await openReview();
  await press('LONG GRAIN RICE 4.38', 'checkbox');
  await press(/ZORBO/);
  await press(/^Oats/, 'radio');
  expect(listLines()).toEqual([
    'LONG GRAIN RICE 4.38',
    'HONEY GLOW 4.99',
    'ZORBO 3.50',
  ]);
});

test('the item and pack count of a match can be changed', async () => {
  const { readChecks } = await openReview();
  await press(/LONG GRAIN/);
  await press('Item, Rice');
  await press(/^Oats/, 'radio');
  await press('Increase Packs');
  await press('Done');
  await press('Apply 1 match');
  expect(await readChecks()).toEqual(['Oats 3']);
});

test('an item can be found by search', async () => {
  const extraItems = Array.from({ length: 30 }, (_, index) => ({
    name: `Spice ${index}`,
    weeklyUse: 0,
  }));
  const { readChecks } = await openReview({ extraItems });
  await press(/ZORBO/);
  await fillField('Search', 'spice 29');
  await press(/^Spice 29/, 'radio');
  await press('Apply 2 matches');
  expect(await readChecks()).toEqual(['Rice 2', 'Spice 29 1']);
});

test('assigned and ignored lines are remembered for the next receipt', async () => {
  const { scanReceipt } = await openReview();
  await press(/ZORBO/);
  await press(/^Oats/, 'radio');
  await press(/HONEY GLOW/);
  await press('Always ignore');
  await press('Apply 2 matches');
  await scanReceipt(['ZORBO 2.75', 'HONEY GLOW 5.25', 'TOTAL 8.00']);
  expect(getRow(/ZORBO/)).toHaveTextContent(/^OatsRemembered/);
  expect(getRow(/HONEY GLOW/)).toHaveTextContent(/^Ignored/);
});

test('a line that was not taken for a product can be assigned', async () => {
  const { readChecks } = await openReview({ lines: ['TOTAL CRUNCH 3.10'] });
  expect(screen.getByText('No products found')).toBeOnTheScreen();
  await press('Show 1 other line');
  await press(/TOTAL CRUNCH/);
  await press(/^Oats/, 'radio');
  await press('Apply 1 match');
  expect(await readChecks()).toEqual(['Oats 1']);
});

test('a receipt with nothing to apply offers another scan', async () => {
  await openReview({ lines: ['THANK YOU'] });
  await press('Scan again');
  expect(getRow('Take photo')).toBeOnTheScreen();
});

test('a receipt with only uncertain matches asks for checks', async () => {
  await openReview({ lines: ['HONEY GLOW 4.99'] });
  expect(getRow('Select lines to apply')).toBeDisabled();
});

test('a total is labelled as not a product', async () => {
  await openReview();
  await press(/^Show \d+ other lines/);
  expect(getRow(/TOTAL/)).toHaveTextContent(/^Not a product/);
});

test('an accepted price updates the item', async () => {
  const { readItem } = await openReview();
  await press('Review 1 new price');
  await press('Use all');
  await press('Done');
  await press('Apply 1 match');
  expect((await readItem('Rice')).packPrice).toBe(2.19);
});

test('an accepted price lapses when the pack count changes it', async () => {
  await openReview();
  await press(/LONG GRAIN/);
  await press(/Use the new price/, 'switch');
  await press('Increase Packs');
  expect(
    screen.getByRole('switch', { name: /\$1.46 a pack/ }),
  ).not.toBeChecked();
});

test('the sum is checked against the total', async () => {
  await openReview({ lines: ['RICE 2.00', 'TOTAL 5.50'] });
  expect(screen.getByText('$3.50 unaccounted for')).toBeOnTheScreen();
});

test('a price far from the known one needs a look, and Use all skips it', async () => {
  const { readItem } = await openReview({ lines: ['RICE 12.00', 'OATS 2.20'] });
  expect(getRow(/RICE/)).toHaveTextContent(/Usually \$2.00/);
  await press('RICE 12.00', 'checkbox');
  await press('Review 2 new prices');
  await press('Use the rest');
  await press('Done');
  await press('Apply 2 matches');
  expect((await readItem('Rice')).packPrice).toBe(2);
  expect((await readItem('Oats')).packPrice).toBe(2.2);
});

test.each([
  ['It’s the same shopping', 'Rice 2'],
  ['It’s another store', 'Rice 4'],
])('after checks by hand, "%s" gives %s', async (answer, expectedCheck) => {
  const { readChecks } = await openReview({
    async prepare(session) {
      const { actions } = session;
      const lineKey = `regular:${session.getItem('Rice').id}`;
      await actions.setBoughtPacks(lineKey, 2);
      await actions.setLineChecked(lineKey, true);
    },
  });
  await press('Apply 1 match');
  await press(new RegExp(answer));
  expect(await readChecks()).toEqual([expectedCheck]);
});

test('a second scan is already counted, unless it is a new receipt', async () => {
  const { scanReceipt, readChecks } = await openReview();
  await press('Apply 1 match');
  await scanReceipt();
  expect(getRow(/LONG GRAIN/)).toHaveTextContent(/Already counted/);
  expect(getRow('Done')).toBeOnTheScreen();
  await press(/Count as a new receipt/, 'switch');
  await press('Apply 1 match');
  expect(await readChecks()).toEqual(['Rice 4']);
});

test('an applied receipt reopens from the list, and a change moves its packs', async () => {
  const { readChecks } = await openReview();
  await press('Apply 1 match');
  await press(/^Receipt of/);
  await press(/LONG GRAIN/);
  await press('Item, Rice');
  await press(/^Oats/, 'radio');
  await press('Done');
  await press('Apply changes');
  expect(await readChecks()).toEqual(['Oats 2']);
});

test('a failed save keeps the review for another attempt', async () => {
  const { services, readChecks } = await openReview();
  await press('HONEY GLOW 4.99', 'checkbox');
  jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Simulated write failure'));
  await press('Apply 2 matches');
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  await press('Apply 2 matches');
  expect(await readChecks()).toEqual(['Honey 1', 'Rice 2']);
});

test('leaving with unapplied matches asks first', async () => {
  const { readChecks } = await openReview();
  await press('Back');
  await press('Discard');
  expect(getRow('Scan receipt')).toBeOnTheScreen();
  expect(await readChecks()).toEqual([]);
});
