import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

// English labels with a decimal comma.
const SWEDEN = {
  locale: 'en-SE',
  currencyCode: 'SEK',
  timeZone: 'Europe/Stockholm',
};

testJourney(
  'setup reads a comma-decimal budget in the local currency',
  SWEDEN,
  async device => {
    const app = await launchApp(device);
    await app.press('Get started');
    await app.fillField('Extra to spend each week', '12,50');
    await app.press('Save');

    const { household } = await readRecords(device);
    assert.deepEqual(
      [household.weeklyExtraBudget, household.currency],
      [12.5, 'SEK'],
    );
  },
);

testJourney(
  'a stored price is edited with a decimal comma',
  SWEDEN,
  async device => {
    await seedHousehold(device, {
      household: { currency: 'SEK' },
      items: [{ packPrice: 2.49 }],
    });
    const app = await launchApp(device);
    await app.openTab('Food');
    await app.press(/^Rice/);
    await app.press('Edit');
    assert.equal(app.getFieldValue('Price per pack'), '2,49');
    await app.fillField('Price per pack', '3,19');
    await app.press('Save');

    app.assertText('3,19');
    assert.equal((await readRecords(device)).items[0].packPrice, 3.19);
  },
);
