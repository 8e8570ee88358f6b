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
      await press('Save price');
      await capture('line-sheet-error');
      await page.keyboard.press('Escape');
      await press('Discard');
      await press('Add to list');
      await capture('add-line');
      await page.getByLabel('Search items').fill('Birthday cake');
      await capture('add-line-no-results');
      await press('Done');
      await press('Confirm purchases');
      await capture('unticked');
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
