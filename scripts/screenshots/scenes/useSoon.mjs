export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family', date: '2027-01-11' },
    async run({ capture, press, relaunchOn }) {
      await press(/^Use soon/);
      await capture('at-risk');
      await relaunchOn('2027-02-03');
      await press(/^Use soon/);
      await capture('past-date');
    },
  },
];
