export const FLOWS = [
  {
    name: 'setup',
    query: {},
    async run({ capture, fillField, press, scroll }) {
      await capture('welcome');
      await press('Get started');
      await press('Increase Children');
      await capture('setup');
      await fillField('Extra to spend each week', '10001');
      await press('Save');
      await scroll(2000);
      await capture('setup-error');
    },
  },
];
