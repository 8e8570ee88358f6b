export const FLOWS = [
  {
    name: 'corrupt',
    query: { scenario: 'corrupt' },
    async run({ capture, press }) {
      await capture('corrupt');
      await press(/^Erase all data/);
      await capture('erase');
    },
  },
];
