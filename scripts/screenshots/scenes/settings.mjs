export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family' },
    async run({ capture, page, press, scroll }) {
      await press('Settings');
      await capture('top');

      await press(/^Household/);
      await press('Increase Children');
      await press('Saturday', 'radio');
      await capture('household');
      await press('Save');
      await capture('household-scaling');
      await press('Cancel');
      await press('Back');
      await press('Discard');

      await press(/^Currency/);
      await capture('currency');
      await page.getByRole('searchbox', { name: 'Search' }).fill('GBP');
      await press('British Pound Sterling, GBP', 'radio');
      await capture('currency-confirm');
      await press('Cancel');
      await press('Back');

      await press(/^Weekly reminder/);
      await press('Remind me to shop', 'switch');
      await capture('reminder');
      await press('Back');

      await scroll(3000);
      await capture('bottom');
      await press(/^About Putby/);
      await capture('about');
      await press('Back');

      await press(/^Erase all data/);
      await press('Erase everything');
      await capture('erase');
    },
  },
  {
    name: 'lapsed',
    query: { scenario: 'lapsed', notifications: 'denied' },
    async run({ capture, press, scroll }) {
      await press('Settings');
      await press(/^Weekly reminder/);
      await press('Remind me to shop', 'switch');
      await capture('reminder-denied');
      await press('Back');
      await scroll(3000);
      await capture('read-only');
    },
  },
];
