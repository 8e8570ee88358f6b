import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/renderApp';

const getButton = name => screen.getByRole('button', { name });
const queryButton = name => screen.queryByRole('button', { name });
const simulateOneWeek = session => session.simulateWeeks(1);

async function openHistory(prepare, items = [{}]) {
  const app = await renderApp({ items, prepare });
  await press(/^(Last 6 weeks|History)/);
  return app;
}

async function closeThreeWeeks(session, method = 'stock') {
  await session.advanceDays(21);
  await session.actions.closeWeeks({
    expectedCloseCount: 0,
    weekCount: 3,
    method,
  });
}

describe('weeks', () => {
  test('a new household has none', async () => {
    await openHistory();
    expect(screen.getByText('No history yet')).toBeVisible();
  });

  test.each([
    ['$20.00 extra, 38% of goal', simulateOneWeek],
    ['$20.00 extra, 38% of goal, Not closed', session => session.buyList()],
    [
      'No shopping · $20.00 saved, 0% of goal, 1 item ran short',
      session => session.closeWeek(),
    ],
    [
      'No shopping · $20.00 saved, 0% of goal, Away',
      session => closeThreeWeeks(session, 'away'),
    ],
  ])('a row reads "%s"', async (text, prepare) => {
    await openHistory(prepare);
    expect(getButton(`January 11 – 17, ${text}`)).toBeVisible();
  });

  test('earlier ones load on request', async () => {
    await openHistory(session => session.simulateWeeks(7));
    expect(queryButton(/^January 11 – 17/)).toBeNull();
    await press('Show earlier weeks');
    expect(getButton(/^January 11 – 17/)).toBeVisible();
    expect(queryButton('Show earlier weeks')).toBeNull();
  });

  test('a failed read can be retried', async () => {
    const { services } = await renderApp({
      items: [{}],
      prepare: simulateOneWeek,
    });
    services.storage.shouldFail = method => method === 'getMany';
    await press(/^(Last 6 weeks|History)/);
    services.storage.shouldFail = () => false;
    await press('Try again');
    expect(getButton(/^January 11 – 17/)).toBeVisible();
  });
});

describe('one week', () => {
  test('shows what was bought and used', async () => {
    await openHistory(simulateOneWeek);
    await press(/^January 11 – 17/);
    expect(
      screen.getByRole('heading', { name: 'Bought for the reserve' }),
    ).toBeVisible();
    expect(screen.getByText('10 kg')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Used' })).toBeVisible();
  });

  test('names a deleted item that ran short', async () => {
    await openHistory(async session => {
      await session.closeWeek();
      await session.actions.deleteItem(session.getItem('Rice').id);
    });
    await press(/^January 11 – 17/);
    expect(screen.getByText('Rice')).toBeVisible();
    expect(screen.getByText('1 kg short')).toBeVisible();
  });

  test('can be retried after a failed read', async () => {
    const { services } = await openHistory(simulateOneWeek);
    services.storage.shouldFail = method => method === 'getMany';
    await press(/^January 11 – 17/);
    services.storage.shouldFail = () => false;
    await press('Try again');
    expect(screen.getByText('Reserve extra')).toBeVisible();
  });
});

describe('undo', () => {
  test('reverses a catch-up as a whole', async () => {
    const { readItem } = await openHistory(closeThreeWeeks, [
      { reserveQty: 5 },
    ]);
    await press('Undo last close');
    expect(screen.getByText(/You closed 3 weeks together/)).toBeVisible();
    await press('Undo close');
    expect((await readItem('Rice')).reserveQty).toBe(5);
    expect(screen.getByText('No history yet')).toBeVisible();
  });

  test('changes nothing when cancelled', async () => {
    const { readRecords } = await openHistory(simulateOneWeek);
    await press('Undo last close');
    await press('Cancel');
    expect((await readRecords()).weekCloses.count).toBe(1);
  });

  test('reopens a list once the close after it is undone', async () => {
    const { readRecords } = await openHistory(simulateOneWeek);
    expect(
      screen.getByText('To undo it, undo the last close first'),
    ).toBeVisible();
    await press('Undo last close');
    await press('Undo close');
    await press('Undo last shopping trip');
    await press('Undo trip');
    expect((await readRecords()).openList.status).toBe('open');
  });

  test('names the item whose stock is gone', async () => {
    await openHistory(async session => {
      await session.buyList();
      await session.actions.updateItem(session.getItem('Rice').id, {
        reserveQty: 0,
      });
    });
    expect(
      screen.getByText('Can’t be undone: some of the Rice is gone'),
    ).toBeVisible();
    expect(queryButton('Undo last shopping trip')).toBeNull();
  });
});

test('a week whose budget was saved shows the saving', async () => {
  await openHistory(simulateOneWeek, [{ packPrice: 33 }]);
  expect(screen.getByText('$20.00 saved')).toBeOnTheScreen();
});
