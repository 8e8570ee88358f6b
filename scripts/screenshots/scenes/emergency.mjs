export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family' },
    async run({ capture, openTab, press, scroll, fillField }) {
      await openTab('Emergency');
      await capture('family');
      await press(/^Drinking water/);
      await fillField('Water stored', '60');
      await capture('water');
      await press('Save');
      await press(/^Freeze-dried meals/);
      await capture('entry');
      await press('Edit');
      await capture('editor');
      await press('Back');
      await press(/^Freeze-dried meals/);
      await press('Used one');
      await scroll(2000);
      await capture('used-one');
    },
  },
  {
    name: 'deleted',
    query: { scenario: 'family' },
    async run({ capture, openTab, press }) {
      await openTab('Emergency');
      await press(/^Freeze-dried meals/);
      await press('Edit');
      await press('Delete Freeze-dried meals');
      await capture('delete-question');
      await press('Delete');
      await capture('deleted');
      await openTab('Dashboard');
      await press('Settings');
      await press(/^Deleted items/);
      await capture('deleted-items');
    },
  },
  {
    name: 'empty',
    query: { scenario: 'empty' },
    async run({ capture, openTab, press, fillField, scroll }) {
      await openTab('Emergency');
      await capture('empty');
      await press('Add emergency food');
      await press('Save');
      await capture('editor-errors');
      await fillField('Name', 'Ration bars');
      await fillField('People fed per unit', '1');
      await fillField('Days per unit', '3');
      await press('Expiry date, Optional');
      await fillField('Date (YYYY-MM-DD)', '2020-11-03');
      await press('Done');
      await scroll(2000);
      await capture('editor-expired');
      await press('Save');
      await capture('all-expired');
      await press(/Expired .*Not counted/);
      await capture('expired-entry');
    },
  },
  {
    name: 'extreme',
    query: { scenario: 'extreme' },
    async run({ capture, openTab, press }) {
      await openTab('Emergency');
      await capture('extreme');
      await press(/^Twelve-month/);
      await capture('extreme-entry');
    },
  },
  {
    name: 'lapsed',
    query: { scenario: 'lapsed' },
    async run({ capture, openTab }) {
      await openTab('Emergency');
      await capture('read-only');
    },
  },
];
