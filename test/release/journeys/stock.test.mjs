import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

const PASTA = {
  name: 'Pasta',
  unit: 'g',
  packSize: 500,
  weeklyUse: 500,
  reserveQty: 10000,
};

testJourney(
  'stock goes to a location and is counted there in packs',
  async device => {
    await seedHousehold(device, { items: [PASTA] });
    const app = await launchApp(device);
    await app.press('Settings');
    await app.press(/^Locations/);
    await app.press('Add location');
    await app.fillField('Name', 'Basement');
    await app.press('Save');
    await app.relaunch();

    await app.openTab('Food');
    await app.press(/^Pasta,/);
    await app.press(/^10 kg stored/);
    await app.fillField('Quantity', '6000');
    await app.press('Location, No location');
    await app.press('Basement', 'radio');
    await app.press('Save');
    app.assertText('Moved 6 kg to Basement');
    await app.press('Back');

    await app.press('Basement', 'radio');
    await app.press('Count stock');
    await app.fillField('Reserve, Pasta', '10');
    await app.press('Save 1 change');

    const { household, items } = await readRecords(device);
    assert.deepEqual(
      items[0].reserveBatches.map(batch => [batch.quantity, batch.locationId]),
      [
        [4000, undefined],
        [5000, household.locations[0].id],
      ],
    );
  },
);

testJourney(
  'a discard from Use soon is undone from its toast',
  async device => {
    const pantryBatches = [
      { quantity: 1500, storedOn: '2025-01-01', bestBefore: '2026-12-01' },
    ];
    await seedHousehold(device, {
      items: [{ ...PASTA, pantryQty: 1500, pantryBatches }],
    });
    const app = await launchApp(device);
    await app.press('Use soon, Pasta');
    await app.press('Discard Pasta');
    await app.press('Discard');
    app.assertText('Nothing to use up');
    await app.press('Undo');

    app.assertText('1.5 kg past the date');
    assert.deepEqual(
      (await readRecords(device)).items[0].pantryBatches,
      pantryBatches,
    );
  },
);
