import { screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../test/renderApp';

const SWAP_LABEL = 'Rice · swap 1 kg';

const createDatedRice = bestBefore => ({
  reserveQty: 13,
  reserveBatches: [{ quantity: 13, storedOn: '2026-01-01', bestBefore }],
});
const AGEING_RICE = createDatedRice('2027-05-01');

/** Stores the items on 11 January and confirms a list on 13 January. */
async function openPutAway(item, weeklyExtraBudget = 4) {
  const app = await renderApp({
    household: { weeklyExtraBudget },
    items: [item],
    async prepare(session) {
      await session.advanceDays(2);
      await session.buyList();
    },
  });
  await openTab('Shopping');
  await press('Put away');
  return app;
}

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const readOldestBatch = async app =>
  (await app.readItem('Rice')).reserveBatches[0];

test('shows what the shop added to the reserve', async () => {
  await openPutAway({ reserveQty: 13 });
  expectText('50% → 57%');
  expectText('This trip added 1 day to your reserve');
  expectText('2 kg');
});

test('Done applies the swaps, which start checked', async () => {
  const app = await openPutAway(AGEING_RICE);
  expect(screen.getByRole('checkbox', { name: SWAP_LABEL })).toBeChecked();
  await press('Done');
  expect((await readOldestBatch(app)).quantity).toBe(12);
  expect(screen.queryByText('Put away')).toBeNull();
});

test('Done skips an unchecked swap', async () => {
  const app = await openPutAway(AGEING_RICE);
  await press(SWAP_LABEL, 'checkbox');
  await press('Done');
  expect((await readOldestBatch(app)).quantity).toBe(13);
});

test('a failed save keeps the screen and its checks', async () => {
  const { services } = await openPutAway(AGEING_RICE);
  await press(SWAP_LABEL, 'checkbox');
  services.storage.shouldFail = method => method === 'setMany';
  await press('Done');
  expect(screen.getByRole('checkbox', { name: SWAP_LABEL })).not.toBeChecked();
});

test('without older stock, regular packs go straight to the pantry', async () => {
  await openPutAway({});
  expectText('Straight to the pantry');
  expect(screen.queryByText('Swap old for new')).toBeNull();
});

test('without extras, says that the reserve is unchanged', async () => {
  await openPutAway({ reserveQty: 13 }, 0);
  expectText('Your reserve stays at 50% of its goal');
  expect(screen.queryByText('Add to the reserve')).toBeNull();
});

test('past-date stock can be discarded', async () => {
  const app = await openPutAway(createDatedRice('2027-01-12'), 0);
  await press('Discard 13 kg of Rice');
  expect((await app.readItem('Rice')).reserveQty).toBe(0);
});

test('the shop’s progress is not shown once the reserve has changed', async () => {
  await openPutAway(createDatedRice('2027-01-12'));
  expectText('50% → 57%');
  await press('Discard 13 kg of Rice');
  expect(screen.queryByText('50% → 57%')).toBeNull();
});
