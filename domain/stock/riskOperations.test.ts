import { buildItem, createSession, TODAY } from '../../test/factories';
import { selectExpiringItems } from '../../store/selectors/expiring';
import { sumRisks } from './risk';
import { calculateBringForwardQuantity } from './riskOperations';

const IN_4_WEEKS = '2027-02-08';
const IN_12_WEEKS = '2027-04-05';
const PAST = '2027-01-01';

const buildBatches = (...pairs) =>
  pairs.map(([quantity, bestBefore]) => ({
    quantity,
    storedOn: '2026-06-01',
    bestBefore,
  }));

/** Tuna, eaten at 1 can a week. Each area is a list of quantity and date pairs. */
function buildTuna(pantry, reserve) {
  const sum = pairs => pairs.reduce((total, [quantity]) => total + quantity, 0);
  return {
    name: 'Tuna',
    unit: 'can',
    pantryQty: sum(pantry),
    reserveQty: sum(reserve),
    pantryBatches: buildBatches(...pantry),
    reserveBatches: buildBatches(...reserve),
  };
}

async function createTunaSession(pantry, reserve) {
  const session = await createSession({ items: [buildTuna(pantry, reserve)] });
  const getRisk = status =>
    sumRisks(
      selectExpiringItems(session.store.getState())[0]?.risks ?? [],
      status,
    );
  return { session, itemId: session.getItem('Tuna').id, getRisk };
}

test('a warning does not grow while its weeks are unclosed', async () => {
  const { session, getRisk } = await createTunaSession([], [[20, IN_12_WEEKS]]);
  await session.advanceDays(20);
  expect(getRisk('atRisk')).toBe(8);
});

test('a warning is the same after the close', async () => {
  const { session, getRisk } = await createTunaSession([], [[20, IN_12_WEEKS]]);
  await session.closeWeek();
  expect(getRisk('atRisk')).toBe(8);
});

test('using the amount at risk clears the warning for the weeks that follow', async () => {
  const { session, itemId, getRisk } = await createTunaSession(
    [[2, null]],
    [[20, IN_12_WEEKS]],
  );
  await session.actions.removeRiskStock(itemId, 'atRisk', 10);
  for (let weekIndex = 0; weekIndex < 13; weekIndex++) {
    await session.advanceDays(6);
    expect([getRisk('atRisk'), getRisk('pastDate')]).toEqual([0, 0]);
    await session.closeWeek();
    await session.advanceDays(1);
  }
});

test('discarding past-date stock leaves the pantry’s good stock', async () => {
  const { session, itemId } = await createTunaSession(
    [[2, null]],
    [
      [3, PAST],
      [4, null],
    ],
  );
  await session.actions.removeRiskStock(itemId, 'pastDate', 3);
  expect(session.getItem('Tuna')).toMatchObject({
    pantryQty: 2,
    reserveBatches: [{ quantity: 4, bestBefore: null }],
  });
});

test('more than the amount at risk comes from the same batch', async () => {
  const { session, itemId } = await createTunaSession(
    [[2, null]],
    [[20, IN_12_WEEKS]],
  );
  await session.actions.removeRiskStock(itemId, 'atRisk', 15);
  expect(session.getItem('Tuna')).toMatchObject({
    pantryQty: 2,
    reserveQty: 5,
  });
});

test('removing more than the flagged batches hold is refused', async () => {
  const { session, itemId } = await createTunaSession([[2, null]], [[3, PAST]]);
  expect(await session.actions.removeRiskStock(itemId, 'pastDate', 4)).toBe(
    false,
  );
});

test('past-date stock is still past its date after a move to the pantry and back', async () => {
  const { session, itemId, getRisk } = await createTunaSession([], [[3, PAST]]);
  await session.actions.moveStock(itemId, 3, 'pantry');
  expect(getRisk('pastDate')).toBe(3);
  await session.actions.moveStock(itemId, 3, 'reserve');
  expect(session.getItem('Tuna').reserveBatches).toEqual(
    buildBatches([3, PAST]),
  );
});

test.each([
  [
    'all of a batch that waits behind later stock',
    [[2, null]],
    [[4, IN_4_WEEKS]],
    4,
  ],
  ['only what can be eaten in time', [[5, null]], [[20, IN_12_WEEKS]], 12],
  ['nothing when the pantry is empty', [], [[20, IN_12_WEEKS]], 0],
  [
    'nothing when the pantry is older',
    [[3, IN_4_WEEKS]],
    [[20, IN_12_WEEKS]],
    0,
  ],
  [
    'nothing while the reserve has past-date stock',
    [[2, null]],
    [
      [1, PAST],
      [4, IN_4_WEEKS],
    ],
    0,
  ],
])('bringing forward offers %s', (_, pantry, reserve, expected) => {
  const tuna = buildItem(buildTuna(pantry, reserve));
  expect(calculateBringForwardQuantity(tuna, TODAY, TODAY)).toBe(expected);
});
