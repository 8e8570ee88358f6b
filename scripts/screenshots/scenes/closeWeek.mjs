export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family' },
    async run({ capture, openTab, press, relaunchOn, scroll }) {
      await openTab('Shopping');
      await press('Generate list');
      await openTab('Dashboard');
      await press('Close week');
      await capture('open-list');
      await press('Close week');
      await capture('open-list-question');
      await press('Confirm the list first');
      await press('Tick all');
      await press('Confirm purchases');
      await press('Done');
      await openTab('Dashboard');
      await press('Close week');
      await capture('usual');
      await press('Close week');
      await capture('closed');
      await press('Close week');
      await capture('second-close');
      await relaunchOn('2027-02-10');
      await press('Close week');
      await capture('catch-up');
      await scroll(700);
      await capture('rows');
    },
  },
  {
    name: 'extreme',
    query: { scenario: 'extreme' },
    async run({ capture, press }) {
      await press('Close week');
      await capture('extreme');
    },
  },
  {
    name: 'empty',
    query: { scenario: 'empty' },
    async run({ capture, fillField, press }) {
      await press('Add item');
      await fillField('Name', 'Star anise');
      await press(/^Save/);
      await press('Close week');
      await capture('empty');
    },
  },
];
