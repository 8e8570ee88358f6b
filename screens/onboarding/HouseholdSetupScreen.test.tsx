import { screen } from '@testing-library/react-native';
import { fillField, press, renderFreshApp } from '../../test/renderApp';

const BUDGET_LABEL = 'Extra to spend each week';

async function openSetup(currencyCode = 'USD') {
  const app = await renderFreshApp({
    configure: ({ locale }) => Object.assign(locale, { currencyCode }),
  });
  await press('Get started');
  return app;
}

test('Save stores the entered household in the device currency', async () => {
  const app = await openSetup('GBP');
  await press('Increase Children');
  await fillField('Pets', '2');
  await press('12 months', 'radio');
  await fillField(BUDGET_LABEL, '12,5');
  await press('Sunday', 'radio');
  await press('Save');
  expect((await app.readRecords()).household).toMatchObject({
    adults: 2,
    children: 1,
    pets: 2,
    targetMonths: 12,
    weeklyExtraBudget: 12.5,
    weekStartDay: 0,
    currency: 'GBP',
  });
});

test('the monthly estimate follows the typed budget', async () => {
  await openSetup();
  expect(screen.getByText('about $87 a month')).toBeOnTheScreen();
  await fillField(BUDGET_LABEL, '35');
  expect(screen.getByText('about $152 a month')).toBeOnTheScreen();
});

test.each([
  ['1,2,3', 'Enter a number, such as 2 or 1.5'],
  ['10001', 'Can’t be more than 10,000'],
])('a budget of %s is refused and stays in the field', async (text, error) => {
  const app = await openSetup();
  await fillField(BUDGET_LABEL, text);
  await press('Save');
  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(screen.getByLabelText(BUDGET_LABEL)).toHaveDisplayValue(text);
  expect(await app.readRecords()).toBeNull();
});

test('a high-denomination currency has no default budget', async () => {
  await openSetup('IDR');
  expect(screen.getByLabelText(BUDGET_LABEL)).toHaveDisplayValue('');
});

test('a high-denomination currency accepts a budget above 10,000', async () => {
  const app = await openSetup('IDR');
  await fillField(BUDGET_LABEL, '300000');
  await press('Save');
  expect((await app.readRecords()).household.weeklyExtraBudget).toBe(300000);
});

test('a failed save is shown and keeps the form', async () => {
  const { services } = await openSetup();
  await fillField(BUDGET_LABEL, '35');
  services.storage.shouldFail = method => method === 'setMany';
  await press('Save');
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(BUDGET_LABEL)).toHaveDisplayValue('35');
});
