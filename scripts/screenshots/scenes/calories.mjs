export const FLOWS = [
  {
    name: 'gap',
    query: { scenario: 'family', date: '2027-01-11' },
    async run({ capture, page, press, scroll }) {
      await press(/^Calories, /);
      await capture('calories');
      await scroll(2000);
      await capture('calories-end');
      await press('Close the gap');
      await press('Add to my plan');
      await capture('gap-unpriced');
      for (const field of await page.getByLabel(/, price per /).all()) {
        if ((await field.inputValue()) === '') await field.fill('6');
      }
      await scroll(2000);
      await capture('gap-priced');
    },
  },
  {
    name: 'living',
    query: { scenario: 'family', date: '2027-01-11' },
    async run({ capture, press, scroll }) {
      await press(/^Calories, /);
      await press(/^Daily need/);
      await capture('daily-need');
      await press('Save');
      await press('Living on the reserve', 'switch');
      await press('Start');
      await capture('living');
      await scroll(3000);
      await capture('living-end');
    },
  },
  {
    name: 'uncounted',
    query: { scenario: 'extreme' },
    async run({ capture, page, press, scroll }) {
      await press(/^Calories, /);
      await capture('uncounted');
      await scroll(2000);
      await capture('uncounted-end');
      await page.getByText('Add calories').first().click();
      await capture('label');
    },
  },
];
