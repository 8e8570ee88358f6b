const LIST_END = 100_000;

export const FLOWS = [
  {
    name: 'week',
    query: { scenario: 'family' },
    async run({ capture, fillField, openTab, page, press, scroll }) {
      await openTab('Shopping');
      await capture('no-list');
      await press('Generate list');
      await press('Breakfast cereal, Regular', 'checkbox');
      await capture('open');
      await scroll(LIST_END);
      await scroll(LIST_END);
      await capture('open-end');
      await press('Save up');
      await capture('save-up');
      await press('Cancel');
      await press(/% of goal/);
      await capture('line-sheet');
      await fillField('Price per pack', '1,2,3');
      await press('Save');
      await capture('line-sheet-error');
      await page.keyboard.press('Escape');
      await press('Discard');
      await press('Add to list');
      await capture('add-line');
      await page.getByLabel('Search or type anything').fill('Birthday cake');
      await capture('add-line-no-results');
      await press('Done');
      await press('Confirm purchases');
      await capture('unchecked');
      await press('Tick all and confirm');
      await capture('put-away');
      await scroll(LIST_END);
      await capture('put-away-end');
      await press('Done');
      await capture('confirmed');
      await press('Another list');
      await capture('nothing-to-buy');
    },
  },
  {
    name: 'aisle',
    query: { scenario: 'family' },
    async run({
      capture,
      fillField,
      openTab,
      page,
      press,
      pressInList,
      scroll,
    }) {
      await openTab('Shopping');
      await press('Generate list');
      await capture('groups');
      await press('In the store');
      await press(/^Breakfast cereal/, 'checkbox');
      await capture('in-shop');
      await press('Change Pasta');
      await fillField('Size bought', '750');
      await capture('size-bought');
      await press('Save');
      await press('Aisle order');
      await pressInList('Move Dairy to the top');
      await capture('aisle-order');
      await press('Done');
      await press('Add to list');
      await page.getByLabel('Search or type anything').fill('Birthday cake');
      await capture('new-line');
      await press(/as a one-off/);
      await press('Done');
      await scroll(LIST_END);
      await scroll(LIST_END);
      await capture('in-shop-end');
      await press('Change Birthday cake');
      await capture('one-off');
      await press('Save');
      await press('Back');
      await press('Tick all');
      await press('In the store');
      await press('Hide checked');
      await capture('all-hidden');
    },
  },
  {
    name: 'case-lot',
    query: { scenario: 'family' },
    async run({ capture, fillField, openTab, press, scroll }) {
      await openTab('Food');
      await press(/^Breakfast cereal,/);
      await press('Bought some');
      await press('To reserve', 'radio');
      await fillField('Quantity', '40');
      await fillField('Price paid in all', '95');
      await capture('case-lot');
      await press('Add to stock');
      await press('Back');
      await openTab('Shopping');
      await capture('overspend');
      await press('Generate list');
      await capture('take-from-reserve');
      await press('Add to list');
      await press('Reserve extra', 'radio');
      await press('Add Black beans');
      await capture('add-extra');
      await press('Done');
      await capture('over-budget');
      await press('In the store');
      await scroll(LIST_END);
      await scroll(LIST_END);
      await capture('take-from-reserve-in-shop');
    },
  },
  {
    name: 'late',
    query: { scenario: 'family' },
    async run({ capture, openTab, press, relaunchOn }) {
      await openTab('Shopping');
      await press('Generate list');
      await relaunchOn('2027-02-03');
      await openTab('Shopping');
      await capture('earlier-week');
      await press('Start again');
      await press('Discard');
      await capture('overdue');
      await press('Generate list');
      await capture('catch-up');
    },
  },
  {
    name: 'extreme',
    query: { scenario: 'extreme' },
    async run({ capture, fillField, openTab, press, scroll }) {
      await openTab('Shopping');
      await press('Generate list');
      await capture('extreme');
      await scroll(LIST_END);
      await fillField('Price of Quinoa', '2.505');
      await press('Save price of Quinoa');
      await scroll(LIST_END);
      await capture('unpriced');
      await press('Tick all');
      await press('Confirm purchases');
      await capture('put-away-extreme');
      await press('Back');
      await capture('confirmed-extreme');
    },
  },
  {
    name: 'goal',
    query: { scenario: 'goalReached' },
    async run({ capture, openTab, press }) {
      await openTab('Shopping');
      await press('Generate list');
      await capture('goal-reached');
      await press('Add to list');
      await press('Add Apples');
      await press('Add Bananas');
      await press('Done');
      await press('Tick all');
      await press('Confirm purchases');
      await capture('put-away-no-extras');
    },
  },
  {
    name: 'savings',
    query: { scenario: 'goalReached', date: '2027-01-13' },
    async run({ capture, fillField, openTab, press, relaunchOn }) {
      await openTab('Shopping');
      await press('Generate list');
      await press('Add to list');
      await press('Add Apples');
      await press('Done');
      await press('Tick all');
      await press('Confirm purchases');
      await press('Done');
      await openTab('Dashboard');
      await press('Close week');
      await press('Close week');
      await relaunchOn('2027-01-20');
      await press('Settings');
      await press(/^Household/);
      await fillField('Extra to spend each week', '4');
      await press('Save');
      await press('Back');
      await openTab('Shopping');
      await press('Generate list');
      await press('Add to list');
      await press('Reserve extra', 'radio');
      await press('Add Black pepper');
      await press('Done');
      await capture('remaining-savings');
    },
  },
  ...['empty', 'lapsed'].map(scenario => ({
    name: scenario,
    query: { scenario },
    async run({ capture, openTab }) {
      await openTab('Shopping');
      await capture(scenario);
    },
  })),
  {
    name: 'large',
    query: { scenario: 'large' },
    async run({ capture, openTab, press }) {
      await openTab('Shopping');
      await press('Generate list');
      await press('Tick all');
      await capture('large');
    },
  },
];
