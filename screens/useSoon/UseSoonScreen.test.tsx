import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/renderApp';

const getButton = name => screen.getByRole('button', { name });

/** 20 cans of tuna in the reserve, eaten at 1 a week. */
async function openWithTuna(bestBefore, pantryQty = 0) {
  const reserveBatches = [{ quantity: 20, storedOn: '2026-06-01', bestBefore }];
  const app = await renderApp({
    items: [
      { name: 'Tuna', unit: 'can', pantryQty, reserveQty: 20, reserveBatches },
    ],
  });
  await press('Use soon, Tuna');
  return app;
}

test('20 cans with 12 weeks left show 8 at risk', async () => {
  await openWithTuna('2027-04-05');
  expect(
    getButton('Tuna, Best before Apr 5, Reserve, 8 cans at risk'),
  ).toBeVisible();
});

test('stock past its date has its own section', async () => {
  await openWithTuna('2027-01-10');
  expect(screen.getByRole('heading', { name: 'Past its date' })).toBeVisible();
  expect(screen.getByText('20 cans past the date')).toBeVisible();
});

test('Used opens with the amount at risk, and clears the warning', async () => {
  const { readItem } = await openWithTuna('2027-04-05');
  expect(screen.queryByText('Bring forward')).toBeNull();
  await press('Used Tuna');
  await press('Take from stock');
  expect((await readItem('Tuna')).reserveQty).toBe(12);
  expect(screen.getByText('Nothing to use up')).toBeVisible();
});

test('Bring forward moves what would wait behind newer stock', async () => {
  const { readItem } = await openWithTuna('2027-05-31', 5);
  await press('Bring forward Tuna');
  await press('Move');
  expect((await readItem('Tuna')).pantryQty).toBe(25);
  expect(screen.getByText('Nothing to use up')).toBeVisible();
});

test('emergency food is listed when it has expired or expires soon', async () => {
  await renderApp({
    emergencyItems: [
      { name: 'Bars', expires: '2027-01-10' },
      { name: 'Meals', expires: '2027-03-01' },
      { name: 'Kit', expires: '2030-01-01' },
    ],
  });
  await press('Use soon, Meals and 1 more');
  expect(getButton(/^Bars, Expired Jan 10/)).toBeVisible();
  expect(getButton(/^Meals, Expires Mar 1/)).toBeVisible();
});

test('expired emergency food is not offered for eating', async () => {
  await renderApp({
    emergencyItems: [{ name: 'Bars', expires: '2027-01-10' }],
  });
  await press('Needs replacing, Bars');
  expect(screen.getByText('Expired emergency food')).toBeVisible();
  expect(screen.queryByText(/^Eat it/)).toBeNull();
});
