export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family' },
    async run({ capture, openTab, press }) {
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
      await press('Keep Chicken breast');
      await press('Used Baking powder', 'checkbox');
      await capture('exceptions');
      await press('Close week');
      await capture('closed');
      await press('Close again');
      await capture('second-close');
    },
  },
  {
    name: 'catch-up',
    query: { scenario: 'family', date: '2027-01-13' },
    async run({ capture, openTab, press, relaunchOn, scroll }) {
      await openTab('Shopping');
      await press('Generate list');
      await press('Tick all');
      await relaunchOn('2027-02-10');
      await openTab('Shopping');
      await press('Confirm purchases');
      await capture('shop-date');
      await press('We shopped today');
      await capture('catch-up');
      await press('We were away', 'radio');
      await capture('catch-up-away');
      await press('We lived on our stock', 'radio');
      await capture('catch-up-stock');
      await scroll(450);
      await capture('rows');
      await press('Close 4 weeks');
      await capture('count-offer');
      await press('Not now');
      await press('Done');
    },
  },
  {
    name: 'one-person',
    query: { scenario: 'family', date: '2027-01-13' },
    async run({ capture, fillField, press, relaunchOn }) {
      await press('Settings');
      await press(/^Household/);
      await fillField('Adults', '1');
      await fillField('Children', '0');
      await press('Save');
      await press('Adjust weekly use');
      await relaunchOn('2027-02-10');
      await press('Close week');
      await press('I lived on my stock', 'radio');
      await capture('catch-up-one-person');
    },
  },
  {
    name: 'last-week',
    query: { scenario: 'family', date: '2027-01-13' },
    async run({ capture, openTab, press, relaunchOn }) {
      await openTab('Shopping');
      await press('Generate list');
      await press('Tick all');
      await press('Confirm purchases');
      await capture('put-away-swaps');
      await relaunchOn('2027-01-19');
      await openTab('Shopping');
      await press('Put away');
      await capture('put-away-overdue');
      await press('Catch up');
      await capture('last-week');
      await press('Close week');
      await capture('put-away-past-date');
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
  {
    name: 'wrong-date',
    query: { scenario: 'empty', date: '2027-01-13' },
    async run({ capture, fillField, press, relaunchOn }) {
      await press('Add item');
      await fillField('Name', 'Star anise');
      await press(/^Save/);
      await relaunchOn('2027-06-16');
      await press('Close week');
      await capture('long-gap');
      await press('My phone’s date was wrong');
      await capture('wrong-date');
    },
  },
];
