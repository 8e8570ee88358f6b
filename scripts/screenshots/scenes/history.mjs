export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family', date: '2027-01-11' },
    async run({ capture, press, scroll }) {
      await press(/^Last 6 weeks/);
      await capture('weeks');

      await press(/^28 December/);
      await capture('week');
      await scroll(2500);
      await capture('week-used');
    },
  },
  {
    name: 'extreme',
    query: { scenario: 'extreme' },
    async run({ capture, press }) {
      await press(/^Last 6 weeks/);
      await capture('undoable');
      await press(/of goal/);
      await capture('extreme-week');
      await press('Back');
      await press('Undo last close');
      await capture('undo');
      await press('Undo close');
      await capture('undone');
    },
  },
  {
    name: 'empty',
    query: { scenario: 'goalReached' },
    async run({ capture, press }) {
      await press(/^Last 6 weeks/);
      await capture('empty');
    },
  },
];
