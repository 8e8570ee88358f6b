import { openFood } from './item.mjs';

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
      await press('Close week');
      await capture('living-close');
    },
  },
  {
    name: 'uncounted',
    query: { scenario: 'family', date: '2027-01-11' },
    async run(driver) {
      const { capture, fillField, findByRole, openTab, press, scroll } = driver;
      await openFood(driver, 'Jam');
      await press('Edit');
      await findByRole('button', /^Calories, /).scrollIntoViewIfNeeded();
      await capture('editor');
      await fillField('Name', 'Gran’s special');
      await press('Save');
      await press('Back');
      await openTab('Dashboard');
      await press(/^Calories, /);
      await scroll(420);
      await capture('uncounted');
      await press(/Add calories$/);
      await press('Use this figure');
      await capture('label');
    },
  },
  {
    name: 'stocked',
    query: { scenario: 'goalReached' },
    async run({ capture, press }) {
      await press(/^Your plan.*stocked/);
      await capture('stocked');
    },
  },
];
