export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family', date: '2027-01-11' },
    async run({ capture, scroll, relaunchOn }) {
      await capture('family');
      await scroll(2000);
      await capture('family-end');
      await relaunchOn('2027-02-17');
      await capture('overdue');
      await scroll(2000);
      await capture('backup-prompt');
    },
  },
  ...['empty', 'goalReached', 'extreme', 'lapsed'].map(scenario => ({
    name: scenario,
    query: { scenario },
    async run({ capture, scroll }) {
      await capture(scenario);
      await scroll(2000);
      await capture(`${scenario}-end`);
    },
  })),
];
