export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family' },
    async run({ capture, openTab, press, fillField, page }) {
      const searchField = page.getByLabel('Find an item');
      await openTab('Food');
      await press('Count stock');
      await capture('family');
      await searchField.fill('tuna');
      await fillField('Pantry, Tuna', '5');
      await fillField('Reserve, Tuna', '1,2,3');
      await searchField.fill('marzipan');
      await capture('no-results');
      await press('Save 2 changes');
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
