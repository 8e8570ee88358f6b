export const FLOWS = [
  {
    name: 'starter',
    query: { scenario: 'empty' },
    async run({ capture, openTab, press, fillField }) {
      await openTab('Food');
      await press('Browse suggestions');
      await capture('browser');
      await press('Starter set', 'checkbox');
      await capture('starter-set');
      await fillField('Search suggestions', 'sauce');
      await capture('search');
      await fillField('Search suggestions', 'Grandma’s damson gin');
      await capture('no-results');
      await press('Continue with 12 items');
      await fillField('Price for 2 lb, Rice', '2.49');
      await capture('details');
      await fillField('Price for 2 lb, Rice', '2.499');
      await press('Add 12 items');
      await capture('details-error');
    },
  },
  {
    name: 'tracked',
    query: { scenario: 'family' },
    async run({ capture, openTab, press }) {
      await openTab('Supplies');
      await press(/^Add /);
      await press('Browse suggestions');
      await capture('tracked');
    },
  },
];
