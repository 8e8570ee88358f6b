export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family' },
    async run({ capture }) {
      await capture('family');
    },
  },
];
