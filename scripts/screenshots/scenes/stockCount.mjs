export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family' },
    async run({ capture, openTab, press, fillField }) {
      await openTab('Food');
      await press('Count stock');
      await capture('family');
      await fillField('Search your shelves', 'tuna');
      await fillField('Pantry, Tuna', '5');
      await fillField('Reserve, Tuna', '1,2,3');
      await fillField('Search your shelves', 'marzipan');
      await capture('no-results');
      await press('Save 1 change');
      await capture('error');
    },
  },
  {
    name: 'extreme',
    query: { scenario: 'extreme' },
    async run({ capture, openTab, press, fillField }) {
      await openTab('Food');
      await press('Count stock');
      await fillField(/^Reserve, Organic/, '88888.25');
      await capture('extreme');
    },
  },
];
