import { screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../test/renderApp';

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

function renderAfterThreeWeeks(prepare = () => undefined) {
  return renderApp({
    household: { weeklyExtraBudget: 0 },
    items: [{ pantryQty: 1, reserveQty: 13 }],
    async prepare(session) {
      await prepare(session);
      await session.advanceDays(21);
    },
  });
}

async function readStock(app) {
  const { pantryQty, reserveQty } = await app.readItem('Rice');
  return [pantryQty, reserveQty];
}

test('defaults to "We shopped as usual", which keeps the reserve', async () => {
  const app = await renderAfterThreeWeeks();
  await press('Close week');
  expectText('January 11 – 31');
  expectText('Your reserve stays at 50%');
  await press('Close 3 weeks');
  expect(await readStock(app)).toEqual([0, 13]);
});

test('"We were away" consumes nothing', async () => {
  const app = await renderAfterThreeWeeks();
  await press('Close week');
  await press('We were away', 'radio');
  await press('Close 3 weeks');
  expect(await readStock(app)).toEqual([1, 13]);
});

test('a person who lives alone answers in the singular', async () => {
  await renderApp({
    household: { adults: 1, children: 0 },
    items: [{}],
    async prepare(session) {
      await session.actions.generateList();
      await session.advanceDays(21);
    },
  });
  await openTab('Shopping');
  await press('Tick all');
  await press('Confirm purchases');
  await press('I shopped today');
  expectText('I shopped as usual');
  expect(screen.queryByText(/^We /)).toBeNull();
});

describe('"We lived on our stock"', () => {
  async function chooseStock() {
    await renderAfterThreeWeeks();
    await press('Close week');
    await press('We lived on our stock', 'radio');
  }

  test('previews the whole period', async () => {
    await chooseStock();
    expectText('Your reserve goes from 50% to 42%');
    expect(screen.getByLabelText('2 kg from reserve')).toBeOnTheScreen();
  });

  test('offers a stock count afterwards', async () => {
    await chooseStock();
    await press('Close 3 weeks');
    await press('Count now');
    expectText('Count your food');
  });
});

test('an old list asks for its date, then catches up and is put away', async () => {
  const app = await renderAfterThreeWeeks(async session => {
    await session.actions.consumeStock(session.getItem('Rice').id, 1);
    await session.actions.generateList();
  });
  await openTab('Shopping');
  await press('Tick all');
  await press('Confirm purchases');
  await press('We shopped today');
  await press('Close 3 weeks');
  expectText('Straight to the pantry');
  expect(await readStock(app)).toEqual([1, 13]);
});

test('a long period is shown with its years', async () => {
  await renderAfterThreeWeeks(session => session.advanceDays(343));
  await press('Close week');
  expectText('January 11, 2027 – January 9, 2028');
});

test('a long gap after setup can be put down to a wrong date', async () => {
  const app = await renderAfterThreeWeeks(session => session.advanceDays(343));
  await press('Close week');
  await press('My phone’s date was wrong');
  await press('Correct the dates');
  expect((await app.readItem('Rice')).reserveBatches).toMatchObject([
    { quantity: 13, storedOn: '2028-01-10' },
  ]);
});
