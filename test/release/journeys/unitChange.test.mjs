import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

const RICE = {
  unit: 'lb',
  packSize: 5,
  weeklyUse: 2,
  buyEvery: 2,
  pantryQty: 4,
  reserveQty: 52,
};

async function openRice(app) {
  await app.openTab('Food');
  await app.press(/^Rice,/);
}

async function changeUnit(app, unit) {
  await app.press('Edit');
  await app.press(/^Unit,/);
  await app.press(unit, 'radio');
  await app.press('Save');
}

testJourney('a unit change and its reversal alter no figure', async device => {
  await seedHousehold(device, { items: [RICE] });
  const app = await launchApp(device);
  await openRice(app);
  await changeUnit(app, 'kg');
  await app.relaunch();

  await app.openTab('Shopping');
  await app.press('Generate list');
  assert.deepEqual((await readRecords(device)).openList.lines, []);

  await openRice(app);
  app.assertText('23.59 of 23.59 kg in reserve');
  app.assertText('Goal reached');
  await changeUnit(app, 'lb');
  const [rice] = (await readRecords(device)).items;
  assert.deepEqual(rice, { ...rice, ...RICE });
});

testJourney('the shown stock of a converted item moves whole', async device => {
  await seedHousehold(device, { items: [RICE] });
  const app = await launchApp(device);
  await openRice(app);
  await changeUnit(app, 'kg');
  await app.press('Move stock');
  await app.fillField('Quantity', '23.59');
  await app.press('Move');
  const [rice] = (await readRecords(device)).items;
  assert.equal(rice.reserveQty, 0);
});
