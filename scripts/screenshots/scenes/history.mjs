export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family', date: '2027-01-11' },
    async run({ capture, press, scroll }) {
      await press(/^Last 6 weeks/);
      await capture('weeks');

      await press(/^December 28/);
      await capture('week');
      await scroll(2500);
      await capture('week-used');
    },
  },
  {
    name: 'goal-change',
    query: { scenario: 'family', date: '2027-01-13' },
    async run({ capture, findByRole, press, relaunchOn }) {
      await press('Settings');
      await press(/^Household/);
      await press('3 months', 'radio');
      await press(/^Save/);
      await relaunchOn('2027-01-27');
      await press('Close week');
      await press('Close 2 weeks');
      await findByRole('button', /^Last 6 weeks/).scrollIntoViewIfNeeded();
      await capture('goal-change-chart');
      await press(/^Last 6 weeks/);
      await capture('goal-change');
    },
  },
  {
    name: 'purchase',
    query: { scenario: 'family' },
    async run({ capture, fillField, openTab, press }) {
      await openTab('Shopping');
      await press('Generate list');
      await press('Tick all');
      await press('Confirm purchases');
      await press('Done');
      await openTab('Food');
      await press(/^Breakfast cereal,/);
      await press('Bought some');
      await fillField('Quantity', '4');
      await press('Add to stock');
      await press('Back');
      await openTab('Shopping');
      await press('Another list');
      await openTab('Dashboard');
      await press(/^Last 6 weeks/);
      await capture('purchase');
      await press('Undo last shopping trip');
      await capture('undo-with-open-list');
    },
  },
  {
    name: 'extreme',
    query: { scenario: 'extreme' },
    async run({ capture, press }) {
      await press(/^Last 6 weeks/);
      await capture('undoable');
      await press(/of goal/);
      await capture('extreme-week');
      await press('Back');
      await press('Undo last close');
      await capture('undo');
      await press('Undo close');
      await capture('undone');
    },
  },
  {
    name: 'empty',
    query: { scenario: 'goalReached' },
    async run({ capture, press }) {
      await press(/^Last 6 weeks/);
      await capture('empty');
    },
  },
];
