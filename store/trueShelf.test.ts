import fc from 'fast-check';
import { FAMILY_HOUSEHOLD, FAMILY_ITEMS } from '../dev/samples/family';
import { createTimestamp } from '../domain/common/dates';
import { getReserveGoal } from '../domain/reserve/goal';
import { getBudget } from '../domain/shopping/budget';
import { getLineKey } from '../domain/shopping/shoppingLine';
import { getClosePeriod } from '../domain/weeks/closePeriod';
import { planClose } from '../domain/weeks/closePlan';
import { PROPERTY_OPTIONS } from '../test/arbitraries';
import { createSession } from '../test/factories';
import { TrueShelf } from '../test/TrueShelf';

const WEEK_COUNT = 104;

/** Some reserves start above their goal, so that lists have "Take from reserve" lines. */
const ITEMS = FAMILY_ITEMS.map((item, index) => ({
  ...item,
  reserveQty: index % 5 === 0 ? 2 * getReserveGoal(item, FAMILY_HOUSEHOLD) : 0,
}));

/** A household that acts on a `TrueShelf`, and tells the app the truth whenever it is asked. */
class SimulatedHousehold {
  shelf = new TrueShelf(ITEMS);
  dayIndex = 0;

  constructor(session) {
    this.session = session;
    this.actions = session.actions;
  }

  get weekIndex() {
    return Math.floor(this.dayIndex / 7);
  }

  get today() {
    return this.session.store.getState().today;
  }

  advanceDays(dayCount) {
    this.dayIndex += dayCount;
    return this.session.advanceDays(dayCount);
  }

  advanceToMonday() {
    return this.advanceDays(7 - (this.dayIndex % 7));
  }

  /** Buys the lines that `isBought` selects, and checks them on the list. */
  async buyLines(isBought = () => true) {
    if (!this.session.records.openList) await this.actions.generateList();
    for (const line of this.session.records.openList.lines.filter(isBought)) {
      this.shelf.applyLine(line);
      await this.actions.setLineChecked(getLineKey(line), true);
    }
  }

  async confirmList(boughtOn) {
    const { id } = this.session.records.openList;
    expect(await this.actions.confirmList(id, boughtOn)).toBe(true);
  }

  async completeShop(isBought) {
    await this.buyLines(isBought);
    await this.confirmList();
    await this.actions.putAway();
  }

  /** Simulates weeks without the app, from a Monday to a later one. */
  async skipWeeks(weekCount, method) {
    for (let offset = 0; offset < weekCount; offset++) {
      if (method === 'usual') this.shelf.buyUsualShop(this.weekIndex);
      if (method !== 'away') this.shelf.consumeWeek();
      await this.advanceToMonday();
    }
  }

  /** Closes what the Close week screen offers, and discards the leftovers that it shows as used up. */
  async closePeriod({ isRedone = false, ...options } = {}) {
    const { records, clock } = this.session;
    const request = {
      expectedCloseCount: records.weekCloses.count,
      weekCount: getClosePeriod(records, this.today).weekCount,
      ...options,
    };
    const plan = planClose(records, createTimestamp(clock.getNow()), request);
    for (const { item, quantity } of plan.pastDateFoods) {
      this.shelf.remove(item.name, 'pantry', quantity);
    }
    await this.actions.closeWeeks(request);
    if (!isRedone) return;
    expect(await this.actions.undoClose()).toBe(true);
    await this.actions.closeWeeks(request);
  }

  async finishWeek(options) {
    this.shelf.consumeWeek();
    await this.advanceDays(6 - (this.dayIndex % 7));
    await this.closePeriod(options);
    await this.advanceToMonday();
  }
}

/** Each scenario runs from a Monday to a later one, and leaves every past week closed. */
const SCENARIOS = {
  async shopOnTime(household) {
    await household.completeShop();
    await household.finishWeek();
  },
  async closeOnMonday(household, { item }) {
    await household.completeShop();
    household.shelf.consumeWeek(item.name);
    await household.advanceToMonday();
    const { id } = household.session.getItem(item.name);
    await household.closePeriod({ unusedItemIds: new Set([id]) });
  },
  async shopTwice(household) {
    await household.buyLines((_, index) => index % 2 === 0);
    await household.confirmList();
    await household.advanceDays(3);
    await household.completeShop((_, index) => index % 5 > 0);
    await household.finishWeek();
  },
  async shopAfterEarlyClose(household) {
    await household.completeShop();
    household.shelf.consumeWeek();
    await household.advanceDays(6);
    await household.closePeriod();
    await household.completeShop();
    await household.advanceToMonday();
    await household.finishWeek();
  },
  async buyOffList(household, { item, weekCount }) {
    const quantity = item.packSize * 6;
    const price = 15 * weekCount;
    const destination = item.keepsReserve ? 'reserve' : 'pantry';
    const itemId = household.session.getItem(item.name).id;
    await household.completeShop();
    await household.advanceDays(2);
    household.shelf.add(item.name, destination, quantity, price);
    await household.actions.recordPurchase({
      itemId,
      quantity,
      destination,
      price,
    });
    await household.finishWeek();
  },
  async closeLate(household, { weekCount, method }) {
    await household.skipWeeks(weekCount, method);
    await household.closePeriod({ method });
  },
  async confirmLate(household, { weekCount, method }) {
    const boughtOn = household.today;
    await household.buyLines();
    await household.skipWeeks(1, 'stock');
    await household.skipWeeks(weekCount, method);
    await household.confirmList(boughtOn);
    await household.closePeriod({ method });
    await household.actions.putAway();
  },
  async shopFromOldList(household, { weekCount, method }) {
    await household.actions.generateList();
    await household.skipWeeks(weekCount, method);
    await household.buyLines();
    await household.confirmList();
    await household.closePeriod({ method, isRedone: true });
    await household.actions.putAway();
    await household.finishWeek();
  },
  async undoAndRedo(household) {
    await household.completeShop();
    expect(await household.actions.undoConfirm()).toBe(true);
    await household.confirmList();
    await household.finishWeek({ isRedone: true });
  },
};

const scenarioArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(SCENARIOS)),
  weekCount: fc.integer({ min: 1, max: 5 }),
  method: fc.constantFrom('usual', 'usual', 'stock', 'away'),
  item: fc.constantFrom(...ITEMS),
});

async function simulateTwoYears(seed, check) {
  const session = await createSession({
    household: FAMILY_HOUSEHOLD,
    items: ITEMS,
  });
  const household = new SimulatedHousehold(session);
  const scenarios = fc.sample(fc.noBias(scenarioArbitrary), {
    seed: PROPERTY_OPTIONS.seed + seed,
    numRuns: WEEK_COUNT,
  });
  for (const scenario of scenarios) {
    if (household.weekIndex >= WEEK_COUNT) break;
    await SCENARIOS[scenario.name](household, scenario);
    check(
      household,
      `${scenario.name}/${scenario.method}/${household.weekIndex}`,
    );
  }
}

describe.each([1, 2, 3])('two irregular years with seed offset %p', seed => {
  test('the pantry and the reserve equal the shelf', () =>
    simulateTwoYears(seed, ({ session, shelf }, scenarioLabel) => {
      const quantities = session.records.items.map(
        ({ name, pantryQty, reserveQty }) => ({ name, pantryQty, reserveQty }),
      );
      expect([scenarioLabel, quantities]).toEqual([
        scenarioLabel,
        shelf.getQuantities(),
      ]);
    }));

  test('every unit of budget is spent, saved or carried as overspend', () =>
    simulateTwoYears(seed, ({ session, shelf, weekIndex }, scenarioLabel) => {
      const { items, household } = session.records;
      const { overspend } = getBudget(items, household, weekIndex);
      const keptAmount = Math.round((household.savedBudget - overspend) * 100);
      expect([scenarioLabel, shelf.extraSpending + keptAmount]).toEqual([
        scenarioLabel,
        weekIndex * household.weeklyExtraBudget * 100,
      ]);
    }));
});
