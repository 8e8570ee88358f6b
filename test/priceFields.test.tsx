import { t } from '@lingui/core/macro';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from './renderApp';

const renderInLocale = locale =>
  renderApp({
    items: [{}],
    household: { currency: 'EUR', weeklyExtraBudget: 20 },
    configure: services => services.locale.setLocale(locale),
  });

/** Returns the value of an input and the texts beside it, in layout order. */
function getFieldTexts(label) {
  const input = screen.getByLabelText(label);
  let container = input.parent;
  while (container.type !== 'View') container = container.parent;
  return container
    .findAll(node => node === input || node.type === 'Text')
    .map(({ props }) => props.value ?? props.children);
}

test.each([
  ['en-IE', ['€', '20']],
  ['de-DE', ['20', '€']],
])('in %s, the budget stepper reads %j', async (locale, expected) => {
  await renderInLocale(locale);
  await press(new RegExp(`^${t`Your plan`}`));
  expect(getFieldTexts(t`Extra each week`)).toEqual(expected);
});

test.each([
  ['en-IE', ['€', '20', 'about €87 a month']],
  ['de-DE', ['20', '€']],
])('in %s, the budget field reads %j', async (locale, expected) => {
  await renderInLocale(locale);
  await press(t`Settings`);
  await press(new RegExp(`^${t`Household`}`));
  expect(getFieldTexts(t`Extra to spend each week`)).toEqual(expected);
  expect(screen.getByText(/€87|87\s€/)).toBeVisible();
});
