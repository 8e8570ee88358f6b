export const FLOWS = [
  {
    name: 'family',
    query: { scenario: 'family', date: '2027-01-11' },
    async run({ capture, press, fillField, waitForText }) {
      async function pickDate(date) {
        await press(/^Reach the goal by/);
        await fillField('Date (YYYY-MM-DD)', date);
        await press('Done');
      }

      await press(/^Your plan/);
      await capture('current');
      await fillField('Extra each week', '35');
      await waitForText('sooner than');
      await capture('trial');
      await fillField('Extra each week', '1');
      await waitForText('Over ten years');
      await capture('beyond-limit');
      await press('Decrease Extra each week');
      await waitForText('No date yet');
      await capture('no-budget');
      await press('Pick a date', 'radio');
      await capture('no-date');
      await pickDate('2027-07-01');
      await waitForText('sooner than');
      await capture('date');
      await pickDate('2026-07-01');
      await capture('past-date');
    },
  },
  ...['extreme', 'goalReached'].map(scenario => ({
    name: scenario,
    query: { scenario },
    async run({ capture, press, scroll }) {
      await press(/^Your plan/);
      await capture(scenario);
      await scroll(2000);
      await capture(`${scenario}-end`);
    },
  })),
];
