import assert from 'node:assert/strict';
import { launchApp, readRecords, testJourney } from '../harness.mjs';

async function setUpHousehold(app) {
  await app.press('Get started');
  await app.fillField('Extra to spend each week', '20');
  await app.press('Save');
  await app.press('Start trial');
}

async function addRice(app) {
  await app.press('Add item');
  await app.fillField('Name', 'Rice');
  await app.fillField('Pack size', '1');
  await app.fillField('Price per pack', '2');
  await app.fillField('Weekly use', '1');
  await app.press('Save');
}

async function buyWholeList(app) {
  await app.openTab('Shopping');
  await app.press('Generate list');
  await app.press('Tick all');
  await app.press('Confirm purchases');
  app.assertText('Put away');
  await app.press('Done');
}

async function closeWeek(app) {
  await app.openTab('Dashboard');
  await app.press('Close week');
  await app.press('Close week');
}

testJourney('a new installation opens on Welcome', async device => {
  const app = await launchApp(device);

  app.assertText('Get started');
  assert.equal(device.splash.isVisible, false);
});

testJourney('a first week is intact after a relaunch', async device => {
  const app = await launchApp(device);
  await setUpHousehold(app);
  await addRice(app);
  await buyWholeList(app);
  await app.relaunch({ time: '2027-01-16T18:00' });
  await closeWeek(app);
  app.assertText('Week closed');
  await app.relaunch({ time: '2027-01-17T09:00' });

  app.assertText('Week of January 17');
  app.assertText('10 weeks');
  const [rice] = (await readRecords(device)).items;
  assert.deepEqual([rice.pantryQty, rice.reserveQty], [0, 10]);
  assert.deepEqual(device.network.requests, []);
});
