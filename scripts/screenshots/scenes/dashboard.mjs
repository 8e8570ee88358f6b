export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family', date: '2027-01-11' },
    async run({ capture, page, press, scroll, relaunchOn }) {
      await capture('family');
      await page
        .getByText('Last 6 weeks')
        .evaluate(title => title.scrollIntoView());
      await capture('chart');
      await scroll(2000);
      await capture('family-end');
      await relaunchOn('2027-02-17');
      await capture('overdue');
      await scroll(2000);
      await capture('backup-prompt');
      await press('Close week');
      await press('Close 5 weeks');
      await scroll(3000);
      await capture('corrections');
    },
  },
  ...['empty', 'goalReached', 'extreme', 'lapsed', 'large'].map(scenario => ({
    name: scenario,
    query: { scenario },
    async run({ capture, scroll }) {
      await capture(scenario);
      await scroll(2000);
      await capture(`${scenario}-end`);
    },
  })),
];
