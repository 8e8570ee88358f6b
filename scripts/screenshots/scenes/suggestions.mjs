export const FLOWS = [
  {
    name: 'starter',
    query: { scenario: 'empty' },
    async run({ capture, openTab, press, fillField, page }) {
      const searchField = page.getByLabel('Find an item');
      await openTab('Food');
      await press(/^Browse suggestions/);
      await capture('browser');
      await press('Starter set', 'checkbox');
      await capture('starter-set');
      await searchField.fill('sauce');
      await capture('search');
      await searchField.fill('Grandma’s damson gin');
      await capture('no-results');
      await press('Continue with 12 items');
      await fillField('Price for 5 lb, Rice', '2.49');
      await capture('details');
      await fillField('Price for 5 lb, Rice', '2.499');
      await press('Add 12 items');
      await capture('details-error');
    },
  },
  {
    name: 'long-term',
    query: { scenario: 'empty' },
    async run({ capture, openTab, press, page }) {
      await openTab('Food');
      await press(/^Browse suggestions/);
      await page.getByLabel('Find an item').fill('long-term');
      await press('Long-term wheat', 'checkbox');
      await capture('long-term');
      await press('Continue with 1 item');
      await capture('long-term-details');
    },
  },
  {
    name: 'tracked',
    query: { scenario: 'family' },
    async run({ capture, openTab, press }) {
      await openTab('Supplies');
      await press('Add supplies');
      await press(/^Browse suggestions/);
      await capture('tracked');
    },
  },
];
