import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

const STAPLE_PACKS = [
  ['oats', '4 lb'],
  ['pasta', '4 lb'],
  ['dried beans', '4 lb'],
  ['powdered milk', '2 lb'],
  ['sugar', '4 lb'],
  ['coconut oil', '30 fl oz'],
];

testJourney(
  'the weekly list buys the staples that close the gap',
  async device => {
    await seedHousehold(device, { items: [{ reserveQty: 20 }] });
    const app = await launchApp(device);
    await app.press('Calories, Would feed 3 people for about 12 days');
    await app.press('Close the gap');
    for (const [food, pack] of STAPLE_PACKS) {
      await app.fillField(`Long-term ${food}, price per ${pack}`, '5');
    }
    await app.press('Add to my plan');
    await app.relaunch();

    await app.openTab('Shopping');
    await app.press('Generate list');

    app.assertText('Long-term oats');
  },
);

testJourney(
  'living on the reserve, a close takes seven days of food',
  async device => {
    await seedHousehold(device, {
      items: [
        {
          name: 'Hard red wheat, 25 lb',
          unit: 'bag',
          isLongTerm: true,
          reserveQty: 4,
        },
      ],
    });
    const app = await launchApp(device);
    await app.press(/^Calories, .* 24 days/);
    await app.press('Living on the reserve', 'switch');
    await app.press('Start');
    await app.press('Close week');
    await app.press('Close week');
    await app.relaunch();

    app.assertText('17 days');
    assert.equal((await readRecords(device)).household.isLivingOnReserve, true);
  },
);
