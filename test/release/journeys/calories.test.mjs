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

// The rows hold 100,454 + 82,781 + 25,787 + 49,110 + 4,644 + 5,400 kcal, and the household needs 6,000 a day.
const STORAGE_SHEET = `Item,Qty,Unit,Size,Location
GRAINS,,,,
Hard red wheat,2,buckets,,Basement
White rice,2,25 lb bag,,Basement
Rolled oats,1,case,#10,Basement
LEGUMES,,,,
Pinto beans,6,cans,5.2 lb,Basement
Black beans,1,case of 12,15 oz,Basement
HOME CANNED,,,,
Peaches,10,jars,quart,Cellar`;

testJourney('imported food counts in the calorie days', async device => {
  await seedHousehold(device, { items: [] });
  const app = await launchApp(device);
  await app.press('Settings');
  device.documentPicker.fileToPick = {
    name: 'storage.csv',
    content: Buffer.from(STORAGE_SHEET),
  };
  await app.press(/^Import spreadsheet/);
  await app.press('Choose a file');
  await app.press('Import 6 items');
  await app.relaunch();

  await app.press('Calories, Would feed 3 people for about 44 days');
  app.assertText('44 days');
});
