import { fireEvent, screen } from '@testing-library/react-native';
import * as listRowModule from '../../components/ListRow';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';

const MILK = {
  name: 'Milk',
  category: 'Dairy',
  unit: 'L',
  keepsReserve: false,
};
/** With a budget of 5: Rice and Milk in Regular, and 2 packs of Rice in Reserve extra. */
const SEED = { household: { weeklyExtraBudget: 5 }, items: [{}, MILK] };
const DOG_FOOD = { name: 'Dog food', packPrice: 8, pantryQty: 1 };

async function openShopping(options = {}) {
  const app = await renderApp({ ...SEED, ...options });
  await openTab('Shopping');
  return app;
}

async function openList(options) {
  const app = await openShopping(options);
  await press('Generate list');
  return app;
}

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const expectNoText = text => expect(screen.queryByText(text)).toBeNull();
const getCheckboxNames = () =>
  screen.getAllByRole('checkbox').map(box => box.props.accessibilityLabel);

async function lapseSubscription(session) {
  session.billing.subscription = 'lapsed';
  await session.actions.refreshEntitlement();
}

afterEach(() => jest.restoreAllMocks());

test('a usual week takes 8 taps', async () => {
  const app = await renderApp(SEED);
  await openTab('Shopping');
  await press('Generate list');
  await press('Tick all');
  await press('Confirm purchases');
  await press('Done');
  await openTab('Dashboard');
  await press('Close week');
  await press('Close week');

  const { confirmedLists, weekCloses } = await app.readRecords();
  expect(confirmedLists.recent).toMatchObject([{ isPutAway: true }]);
  expect(weekCloses.count).toBe(1);
  expect(await app.readItem('Rice')).toMatchObject({
    pantryQty: 0,
    reserveQty: 2,
  });
});

describe('without a list', () => {
  const skipThreeWeeks = {
    items: [{ pantryQty: 3 }],
    prepare: session => session.advanceDays(21),
  };

  test('asks for food when there are no items', async () => {
    await openShopping({ items: [] });
    expect(screen.getByRole('button', { name: 'Add food' })).toBeOnTheScreen();
    expectNoText('Generate list');
  });

  test('closes overdue weeks before it builds the list', async () => {
    const app = await openList(skipThreeWeeks);
    await press('Close 3 weeks');
    expect((await app.readItem('Rice')).pantryQty).toBe(0);
    expect(getCheckboxNames()).toContain('Rice, Regular');
  });

  test('leaving the catch-up builds no list', async () => {
    const app = await openList(skipThreeWeeks);
    await press('Back');
    expect((await app.readRecords()).openList).toBeNull();
  });

  test('Scan receipt generates a list and opens the scanner', async () => {
    const app = await openShopping();
    await press('Scan receipt');
    expect((await app.readRecords()).openList).not.toBeNull();
    expect(screen.queryByRole('tab', { name: 'Shopping' })).toBeNull();
  });

  test('generates nothing while read-only', async () => {
    const app = await openShopping({ prepare: lapseSubscription });
    expectText('Read-only for now');
    await press('Generate list');
    expect((await app.readRecords()).openList).toBeNull();
  });
});

describe('an open list', () => {
  test('shows the costs, the budget and why each extra was chosen', async () => {
    await openList();
    expectText('$4.00 to pantry');
    expectText('$4.00 to reserve');
    expectText('Total $8.00');
    expectText('$1.00 left');
    expectText('2 × 1 kg · $4.00 0% → 7% of goal');
  });

  test('checking a line keeps the order', async () => {
    await openList();
    const names = getCheckboxNames();
    await press('Milk, Regular', 'checkbox');
    expectText('1 of 3 checked');
    expect(getCheckboxNames()).toEqual(names);
  });

  test('a second press unchecks a line', async () => {
    await openList();
    await press('Milk, Regular', 'checkbox');
    await press('Milk, Regular', 'checkbox');
    expectText('0 of 3 checked');
  });

  test('checking a line renders no other row', async () => {
    const rowSpy = jest.spyOn(listRowModule, 'ListRow');
    await openList({ items: [{}, MILK, DOG_FOOD] });
    rowSpy.mockClear();
    await press('Milk, Regular', 'checkbox');
    expect(rowSpy.mock.calls.map(([props]) => props.title)).toEqual(['Milk']);
  });

  test('Buy instead puts a price on a line from the reserve', async () => {
    await openList({ items: [{ reserveQty: 27 }] });
    expectText('Take from reserve');
    expectText('Total $0.00');
    await press('Buy instead, Rice');
    expectText('Total $2.00');
  });

  test('Tick all becomes Untick all', async () => {
    await openList();
    await press('Tick all');
    expectText('3 of 3 checked');
    await press('Untick all');
    expectText('0 of 3 checked');
  });

  test('the budget follows the bought packs', async () => {
    await openList();
    await press('Decrease packs of Rice, Reserve extra');
    expectText('$3.00 left');
    await fillField('packs of Rice, Reserve extra', '4');
    expectText('$3.00 over');
  });

  test('Update list adds a new item and keeps the checks', async () => {
    await openShopping({
      async prepare({ actions, records }) {
        await actions.generateList();
        await actions.setAllLinesChecked(true);
        await actions.addItems([{ ...records.items[1], name: 'Cream' }]);
      },
    });
    await press('Update list');
    expectText('3 of 4 checked');
    expectNoText('Update list');
  });

  test('a list from an earlier week can be started again', async () => {
    await openShopping({
      async prepare(session) {
        await session.actions.generateList();
        await session.advanceDays(7);
      },
    });
    expectText('This list is from an earlier week');
    await press('Start again');
    await press('Discard');
    expectText('Week of January 18');
  });

  test('a list from an earlier week is not offered an update', async () => {
    await openShopping({
      async prepare(session) {
        await session.actions.generateList();
        await session.actions.updateHousehold({ targetMonths: 12 });
        await session.advanceDays(7);
      },
    });
    expectNoText('Update list');
  });

  test('is kept when the discard is cancelled', async () => {
    const app = await openList();
    await press('Discard list');
    await press('Keep list');
    expect((await app.readRecords()).openList).not.toBeNull();
  });

  test('is shared as text with the latest checks', async () => {
    const { services } = await openList();
    await press('Milk, Regular', 'checkbox');
    await press('Share list');
    expect(services.files.sharedTexts).toEqual([
      expect.stringMatching(/\[x\] Milk.*Reserve extra.*Total \$8\.00/s),
    ]);
  });

  test('reports a failed share', async () => {
    const { services } = await openList();
    services.files.shareResult = 'failed';
    await press('Share list');
    expectText('The list couldn’t be shared. Try again.');
  });

  test('a zero budget shows no budget card and no saving card', async () => {
    await openList({ household: { weeklyExtraBudget: 0 } });
    expectText('No extra budget');
    expectNoText('Extra budget used');
    expectNoText(/put aside/);
  });

  test('a budget set after the list was built is all left', async () => {
    await openList({ household: { weeklyExtraBudget: 0 } });
    await press('Set a budget');
    await fillField('Extra to spend each week', '10');
    await press('Save');
    expectText('Things have changed');
    expectText('$10.00 left');
  });

  test('says when the goal is reached', async () => {
    await openList({ items: [{ reserveQty: 26 }] });
    expectText('Everything you listed is stocked');
    expect(getCheckboxNames()).toEqual(['Rice, Regular']);
  });
});

describe('prices', () => {
  const UNPRICED = { items: [{ packPrice: 0 }, MILK] };

  test('a corrected price updates the line and the item', async () => {
    const app = await openList();
    await press(/^Milk/);
    await fillField('Price per pack', '2,5');
    await press('Save');
    expectText('1 L pack · $2.50');
    expect((await app.readItem('Milk')).packPrice).toBe(2.5);
  });

  test('an invalid price stays in the sheet with a message', async () => {
    await openList();
    await press(/^Milk/);
    await fillField('Price per pack', '1,2,3');
    await press('Save');
    expectText('Enter a number, such as 2 or 1.5');
    expect(screen.getByLabelText('Price per pack')).toHaveDisplayValue('1,2,3');
  });

  test('closing the sheet asks about an unsaved price', async () => {
    await openList();
    await press(/^Milk/);
    await fillField('Price per pack', '3');
    await press('Close');
    expectText('Discard your changes?');
  });

  test('the sheet gives way to the Paywall while read-only', async () => {
    const app = await openShopping({
      async prepare(session) {
        await session.actions.generateList();
        await lapseSubscription(session);
      },
    });
    await press(/^Milk/);
    await fillField('Price per pack', '3');
    await press('Save');
    expect(
      screen.queryByText('Save', { includeHiddenElements: true }),
    ).toBeNull();
    expect((await app.readItem('Milk')).packPrice).toBe(2);
  });

  test('a line is removed from its sheet', async () => {
    await openList();
    await press(/^Milk/);
    await press('Remove from list');
    await press('Remove');
    expect(getCheckboxNames()).toEqual([
      'Rice, Regular',
      'Rice, Reserve extra',
    ]);
  });

  test('an unpriced item is flagged', async () => {
    await openList(UNPRICED);
    expectText('1 item skipped: no price');
  });

  test('an unpriced line makes the total a minimum', async () => {
    await openList(UNPRICED);
    expectText('Total at least $2.00');
    expectText('0 of 2 checked · 1 price missing');
  });

  test('a price typed on the list adds the skipped extra', async () => {
    await openList(UNPRICED);
    await fillField('Price of Rice', '2');
    expect(getCheckboxNames()).toContain('Rice, Reserve extra');
    expectNoText(/skipped/);
  });

  test('a price that is still being typed is saved when its row unmounts', async () => {
    const app = await openList(UNPRICED);
    await press('Tick all');
    await fireEvent.changeText(screen.getByLabelText('Price of Rice'), '2');
    await press('Confirm purchases');
    expect((await app.readItem('Rice')).packPrice).toBe(2);
  });

  test('an invalid price typed on the list stays with a message', async () => {
    await openList(UNPRICED);
    await fillField('Price of Rice', '-2');
    expectText('Can’t be less than 0');
    expect(screen.getByLabelText('Price of Rice')).toHaveDisplayValue('-2');
  });
});

describe('saving up', () => {
  test('the card gives its reason while nothing is saved', async () => {
    await openList({ items: [{}, DOG_FOOD] });
    expectText('That’s more than a week’s extra budget');
  });

  test('Save up sets the budget aside and drops the extras', async () => {
    await openList({ items: [{}, DOG_FOOD] });
    await press('Save up');
    await press('Put $5.00 aside');
    expectText('$5.00 put aside so far');
    expect(getCheckboxNames()).toEqual(['Rice, Regular']);
  });

  test('an empty list says where its budget goes', async () => {
    await openList({ items: [DOG_FOOD] });
    expectText(/\$5 is put aside for Dog food when you close the week/);
  });

  test('a line paid from savings says so', async () => {
    await openList({
      items: [{ ...DOG_FOOD, pantryQty: 9 }],
      prepare: session => session.simulateWeeks(2),
    });
    expectText('From savings');
    expectText('$5.00 left');
    expectNoText('Save up');
  });
});

describe('confirming', () => {
  const confirmed = { prepare: session => session.buyList() };

  test('adds only the checked lines, after asking', async () => {
    const app = await openList();
    await press('Milk, Regular', 'checkbox');
    await press('Confirm purchases');
    expectText('2 items not checked');
    await press('Confirm 1 checked item');
    expect((await app.readItem('Milk')).pantryQty).toBe(1);
    expect((await app.readItem('Rice')).pantryQty).toBe(0);
  });

  test('offers to check everything when nothing is checked', async () => {
    const app = await openList();
    await press('Confirm purchases');
    await press('Tick all and confirm');
    expect((await app.readItem('Rice')).reserveQty).toBe(2);
  });

  test('skips Put away when nothing was bought', async () => {
    await openList();
    await press('Confirm purchases');
    await press('I bought nothing');
    expectText('Nothing bought this time');
    expectNoText('Put away');
  });

  test('a failed save leaves the list open with its checks', async () => {
    const { services } = await openList();
    await press('Tick all');
    services.storage.shouldFail = method => method === 'setMany';
    await press('Confirm purchases');
    expectText(/That change wasn’t saved/);
    expectText('3 of 3 checked');
  });

  test('a confirmed list shows what was bought and offers Put away', async () => {
    await openShopping(confirmed);
    expectText('List confirmed');
    expectText('3 items bought · Total $8.00');
    await press('Put away');
    expectText('Add to the reserve');
  });

  test('Undo reopens the list and restores the stock', async () => {
    const app = await openShopping(confirmed);
    await press('Undo');
    expectText('3 of 3 checked');
    expect((await app.readItem('Rice')).reserveQty).toBe(0);
  });

  test('another list gets what is left of the budget', async () => {
    await openShopping(confirmed);
    await press('Another list');
    expectText('of $1');
  });

  test('Scan receipt asks before it starts another list', async () => {
    const app = await openShopping(confirmed);
    await press('Scan receipt');
    expect((await app.readRecords()).openList).toBeNull();
    await press('Scan for a new list');
    expect((await app.readRecords()).openList).not.toBeNull();
  });
});

test('after an early close, the next list is named as next week’s', async () => {
  await openShopping({ prepare: session => session.closeWeek() });
  expectText('Ready for next week’s shopping?');
});
