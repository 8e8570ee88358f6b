import { screen } from '@testing-library/react-native';
import * as forecast from '../../domain/reserve/forecast';
import {
  fillField,
  flushUpdates,
  openTab,
  press,
  renderApp,
} from '../../test/renderApp';
import { selectRankedFoods } from './selectors';

const getButton = name => screen.getByRole('button', { name });
const queryButton = name => screen.queryByRole('button', { name });
const RICE = { pantryQty: 1, reserveQty: 13 };
const SOAP = { name: 'Soap', kind: 'supply', category: 'Soap', reserveQty: 13 };

afterEach(() => jest.restoreAllMocks());

test('a person who lives alone is not told about a family', async () => {
  await renderApp({ household: { adults: 1, children: 0 } });
  expect(screen.getByText('Add foods you eat')).toBeVisible();
});

test('the gap offer gives a lower bound while a food is not counted', async () => {
  await renderApp({ items: [{}, { name: 'Gran’s special', unit: 'jar' }] });
  expect(screen.getByText(/your plan covers at least 15 of/)).toBeVisible();
});

test('with only fresh food, the staples stay on offer after the first week', async () => {
  await renderApp({
    items: [{ name: 'Milk', unit: 'L', keepsReserve: false }],
    prepare: session => session.closeWeek(),
  });
  expect(getButton(/^Close the gap, A few staples would/)).toBeVisible();
});

test('the backup prompt says that the system backup can stop', async () => {
  await renderApp({
    items: [RICE],
    prepare: session => session.advanceDays(60),
  });
  expect(screen.getByText(/own backup can stop without/)).toBeVisible();
});

test('a household without items sees the empty state and no progress', async () => {
  await renderApp();
  expect(screen.getByText('Add foods your family eats')).toBeVisible();
  expect(
    screen.getByRole('progressbar', { name: 'Reserve progress' }),
  ).toHaveTextContent('—');
  expect(queryButton('Close week')).toBeNull();
});

test('from 8 weeks on, everyday food shows months with the weeks beneath', async () => {
  await renderApp({ items: [RICE] });
  expect(getButton('Everyday food, 3 months, 14 weeks')).toBeVisible();
});

test('the total adds emergency days to everyday food', async () => {
  await renderApp({ items: [{ reserveQty: 2 }], emergencyItems: [{}] });
  expect(getButton('Emergency, 40 days, for 3 people')).toBeVisible();
  expect(
    screen.getByLabelText('Total supply, 7 weeks, both together'),
  ).toBeVisible();
});

test.each([
  ['Everyday food, 2.5 months, about 10 weeks', { reserveQty: 9.9 }],
  ['Everyday food, under 1 week, in rotation', { reserveQty: 0.5 }],
  [
    'Everyday food, 0 weeks, in rotation',
    { keepsReserve: false, pantryQty: 9 },
  ],
])('the figures read "%s"', async (label, item) => {
  await renderApp({ items: [item] });
  expect(getButton(label)).toBeVisible();
});

test('part of a day of emergency food reads as on the Emergency tab', async () => {
  await renderApp({
    emergencyItems: [{ units: 2, peoplePerUnit: 1, daysPerUnit: 1 }],
  });
  expect(getButton('Emergency, under 1 day, for 3 people')).toBeVisible();
});

test('a reserve that shelf life cuts short is not called complete', async () => {
  await renderApp({
    household: { targetMonths: 12 },
    items: [
      { name: 'Crackers', unit: 'box', shelfLifeMonths: 2, reserveQty: 6 },
    ],
  });
  await flushUpdates();
  expect(screen.queryByText('Your shelves are full')).toBeNull();
  await press(/^Your plan.*Shelf life limits your reserve/);
  expect(screen.getByText(/^You hold as much as you can eat/)).toBeVisible();
});

test('a household with only emergency food sees its days', async () => {
  await renderApp({ emergencyItems: [{}] });
  expect(getButton(/^Emergency, 40 days/)).toBeVisible();
  expect(getButton('Add item')).toBeVisible();
});

test('a household with only supplies sees their progress and can close the week', async () => {
  await renderApp({ items: [SOAP] });
  expect(getButton('Supplies reserve, 3 months on hand, 50%')).toBeVisible();
  expect(getButton('Close week')).toBeVisible();
});

test.each([
  ['On track for March 2027', [{}], 5],
  ['Supplies by February 2027', [{ reserveQty: 26 }, SOAP], 5],
  ['Your listed foods are stocked', [{ reserveQty: 26 }], 5],
  ['Goal reached', [{ reserveQty: 300 }], 5],
  ['Add prices to see your date', [{ packPrice: 0 }], 5],
  ['Set a budget to see your date', [{}], 0],
  ['More than ten years away', [{}], 0.05],
  ['A little extra, every week', [{ keepsReserve: false }], 5],
  ['Leaves out 1 item with no price', [{}, { ...SOAP, packPrice: 0 }], 5],
])('the hero says "%s"', async (text, items, weeklyExtraBudget) => {
  await renderApp({ items, household: { weeklyExtraBudget } });
  await flushUpdates();
  expect(screen.getByText(text)).toBeVisible();
});

test('the figures are shown before the forecast is calculated', async () => {
  await renderApp({ items: [RICE] });
  expect(getButton(/^Everyday food/)).toBeVisible();
  expect(screen.getByText('Working out your date…')).toBeVisible();
});

test('the forecast is calculated once for the Dashboard, Plan and an adopted budget', async () => {
  const calculateForecast = jest.spyOn(forecast, 'calculateForecast');
  await renderApp({ items: [RICE] });
  await openTab('Food');
  await openTab('Dashboard');
  await press(/^Your plan/);
  await fillField('Extra each week', '35');
  await press('Use $35 a week');
  await press('Back');
  const budgets = calculateForecast.mock.calls.map(
    ([, household]) => household.weeklyExtraBudget,
  );
  expect(budgets).toEqual([20, 35]);
});

test('the suggested step of a new week opens Shopping', async () => {
  await renderApp({ items: [RICE] });
  await press('Start list');
  expect(screen.getByRole('tab', { name: 'Shopping' })).toBeSelected();
});

test.each([
  ['7 days left this week', session => session.buyList()],
  ['Your list is ready', session => session.actions.generateList()],
  ['3 weeks still open', session => session.advanceDays(21)],
])('Close week is offered beside "%s"', async (text, prepare) => {
  await renderApp({ items: [RICE], prepare });
  expect(screen.getByText(text)).toBeVisible();
  expect(getButton('Close week')).toBeEnabled();
});

test('a closed week says so, and offers to close again', async () => {
  await renderApp({ items: [RICE], prepare: session => session.closeWeek() });
  expect(screen.getByText('Next starts Jan 18')).toBeVisible();
  expect(getButton('Close again')).toBeEnabled();
});

test('a list left open from a closed week is not called ready', async () => {
  await renderApp({
    items: [RICE],
    async prepare(session) {
      await session.actions.generateList();
      await session.closeWeek();
      await session.advanceDays(7);
    },
  });
  expect(screen.getByText('An earlier list is still open')).toBeVisible();
});

test('foods are ranked again only when the Dashboard regains focus', async () => {
  await renderApp({ items: [RICE] });
  await openTab('Shopping');
  selectRankedFoods.resetRecomputations();
  await press('Generate list');
  await press('Tick all');
  await press('Confirm purchases');
  await press('Done');
  expect(selectRankedFoods.recomputations()).toBe(0);
  await openTab('Dashboard');
  expect(getButton(/^Rice, 24 kg in all/)).toBeVisible();
});

test('the chart explains itself before the first close', async () => {
  await renderApp({ items: [RICE] });
  expect(screen.getByText('Each week you close adds a bar.')).toBeVisible();
});

test('the chart has a text equivalent of five closes and now', async () => {
  await renderApp({
    items: [{}],
    household: { weeklyExtraBudget: 2 },
    prepare: session => session.simulateWeeks(7),
  });
  expect(
    screen.getByLabelText(
      'Jan 25 11%, Feb 1 15%, Feb 8 19%, Feb 15 23%, Feb 22 26%, Now 26%',
    ),
  ).toBeVisible();
  expect(screen.getByText('+15 points')).toBeVisible();
});

test('a change from 6 to 3 months is marked, and claims no progress', async () => {
  await renderApp({
    items: [{ pantryQty: 1, reserveQty: 6.5 }],
    async prepare(session) {
      await session.closeWeek();
      await session.actions.updateHousehold({ targetMonths: 3 });
    },
  });
  expect(
    screen.getByLabelText('Jan 11 25%, Goal changed, Now 50%'),
  ).toBeVisible();
  expect(screen.queryByText(/points/)).toBeNull();
});

test('the three foods that run out first are listed, shortest first', async () => {
  const stocks = { Beans: 9, Oats: 0, Pasta: 3, Rice: 20 };
  await renderApp({
    items: Object.entries(stocks).map(([name, reserveQty]) => ({
      name,
      reserveQty,
    })),
  });
  const [first, second, third, fourth] = screen.getAllByRole('button', {
    name: /in all/,
  });
  expect(first).toHaveAccessibleName('Oats, 0 kg in all, None left');
  expect(second).toHaveAccessibleName('Pasta, 3 kg in all, 3 weeks');
  expect(third).toHaveAccessibleName('Beans, 9 kg in all, 2 months');
  expect(fourth).toBeUndefined();
});

test('an item that drew on the reserve three closes running is offered for correction', async () => {
  await renderApp({
    items: [{ reserveQty: 13 }],
    async prepare({ actions, clock }) {
      clock.advanceDays(21);
      await actions.closeWeeks({ expectedCloseCount: 0, weekCount: 3 });
    },
  });
  await press('1 kg a week');
  expect(screen.getByDisplayValue('Rice')).toBeVisible();
});

test('nothing extra is offered to a new household in good order', async () => {
  await renderApp({ items: [RICE] });
  expect(screen.queryByText(/Use soon|Worth a check|backup/)).toBeNull();
});

test('a backup is suggested 60 days after setup', async () => {
  await renderApp({
    items: [RICE],
    prepare: session => session.advanceDays(60),
  });
  expect(getButton('Back up')).toBeVisible();
});
