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
  async function readTicks() {
    const { openList } = await app.readRecords();
    return openList.lines
      .filter(line => line.checked)
      .map(line => `${line.name} ${line.boughtPacks}`);
  }
  await openTab('Shopping');
  await scanReceipt();
  return { ...app, scanReceipt, readTicks };
}

const getRow = name => screen.getByRole('button', { name });
const listLines = () =>
  screen
    .getAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);

test('lines are grouped, and only confident matches are ticked', async () => {
  await openReview();
  for (const name of ['Matched', 'Not sure', 'Not tracked']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
  expect(getRow(/LONG GRAIN/)).toHaveTextContent(
    'Rice × 2100%Was $2.00LONG GRAIN RICE$4.38',
  );
  expect(screen.getByText('Honey?')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});

test('applying ticks the list, keeps the old price and returns to Shopping', async () => {
  const { readItem, readTicks } = await openReview();
  await press('Apply 1 match');
  expect(await readTicks()).toEqual(['Rice 2']);
  expect((await readItem('Rice')).packPrice).toBe(2);
  expect(screen.getByText('Ticked 1 item on your list')).toBeOnTheScreen();
  expect(getRow('Scan receipt')).toBeOnTheScreen();
});

test('ticks decide what is applied', async () => {
  const { readTicks } = await openReview();
  await press('HONEY GLOW 4.99', 'checkbox');
  await press('LONG GRAIN RICE 4.38', 'checkbox');
  await press('Apply 1 match');
  expect(await readTicks()).toEqual(['Honey 1']);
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
  const { readTicks } = await openReview();
  await press(/LONG GRAIN/);
  await press('Item, Rice');
  await press(/^Oats/, 'radio');
  await press('Increase Packs');
  await press('Done');
  await press('Apply 1 match');
  expect(await readTicks()).toEqual(['Oats 3']);
});

test('an item can be found by search', async () => {
  const extraItems = Array.from({ length: 30 }, (_, index) => ({
    name: `Spice ${index}`,
    weeklyUse: 0,
  }));
  const { readTicks } = await openReview({ extraItems });
  await press(/ZORBO/);
  await fillField('Search', 'spice 29');
  await press(/^Spice 29/, 'radio');
  await press('Apply 2 matches');
  expect(await readTicks()).toEqual(['Rice 2', 'Spice 29 1']);
});

test('assigned and ignored lines are remembered for the next receipt', async () => {
  const { scanReceipt } = await openReview();
  await press(/ZORBO/);
  await press(/^Oats/, 'radio');
  await press(/HONEY GLOW/);
  await press('Always ignore');
  await press('Apply 2 matches');
  await scanReceipt(['ZORBO 3.75', 'HONEY GLOW 5.25', 'TOTAL 9.00']);
  expect(getRow(/ZORBO/)).toHaveTextContent(/^OatsRemembered/);
  expect(getRow(/HONEY GLOW/)).toHaveTextContent(/^Ignored/);
});

test('a line that was not taken for a product can be assigned', async () => {
  const { readTicks } = await openReview({ lines: ['TOTAL CRUNCH 3.10'] });
  expect(screen.getByText('No products found')).toBeOnTheScreen();
  await press('Show 1 other line');
  await press(/TOTAL CRUNCH/);
  await press(/^Oats/, 'radio');
  await press('Apply 1 match');
  expect(await readTicks()).toEqual(['Oats 1']);
});

test('a receipt with nothing to apply offers another scan', async () => {
  await openReview({ lines: ['THANK YOU'] });
  await press('Scan again');
  expect(getRow('Take photo')).toBeOnTheScreen();
});

test('a receipt with only uncertain matches asks for ticks', async () => {
  await openReview({ lines: ['HONEY GLOW 4.99'] });
  expect(getRow('Tick lines to apply')).toBeDisabled();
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

test('lines that disagree on a price offer none', async () => {
  await openReview({ lines: ['RICE 2.50', 'BASMATI RICE 3.50'] });
  expect(screen.queryByText(/Was \$|new price/)).toBeNull();
});

test('a match says when it would lower a count ticked by hand', async () => {
  await openReview({
    async prepare(session) {
      await session.actions.setBoughtPacks(
        `regular:${session.getItem('Rice').id}`,
        5,
      );
      await session.actions.setAllLinesChecked(true);
    },
  });
  expect(getRow(/LONG GRAIN/)).toHaveTextContent(/You ticked 5/);
});

test('a second scan of the receipt is counted once', async () => {
  const { scanReceipt, readTicks } = await openReview();
  await press('Apply 1 match');
  await scanReceipt();
  expect(getRow(/LONG GRAIN/)).toHaveTextContent(/Already counted/);
  await press('Apply 1 match');
  expect(await readTicks()).toEqual(['Rice 2']);
});

test('a similar receipt can be counted as a new one', async () => {
  const { scanReceipt, readTicks } = await openReview();
  await press('Apply 1 match');
  await scanReceipt();
  await press(/Count as a new receipt/, 'switch');
  expect(getRow(/LONG GRAIN/)).toHaveTextContent(/Adds to 2 packs/);
  await press('Apply 1 match');
  expect(await readTicks()).toEqual(['Rice 4']);
});

test('a failed save keeps the review for another attempt', async () => {
  const { services, readTicks } = await openReview();
  await press('HONEY GLOW 4.99', 'checkbox');
  jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Simulated write failure'));
  await press('Apply 2 matches');
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  await press('Apply 2 matches');
  expect(await readTicks()).toEqual(['Honey 1', 'Rice 2']);
});

test('leaving with unapplied matches asks first', async () => {
  const { readTicks } = await openReview();
  await press('Back');
  await press('Discard');
  expect(getRow('Scan receipt')).toBeOnTheScreen();
  expect(await readTicks()).toEqual([]);
});
