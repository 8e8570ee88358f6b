import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

async function renameRiceOnFullDisk(device) {
  await seedHousehold(device, { items: [{}] });
  const app = await launchApp(device);
  await app.openTab('Food');
  await app.press(/^Rice/);
  await app.press('Edit');
  await app.fillField('Name', 'Brown rice');
  device.storage.isDiskFull = true;
  await app.press('Save');
  return app;
}

testJourney(
  'a failed write is shown, and a retry saves the typed text',
  async device => {
    const app = await renameRiceOnFullDisk(device);
    app.assertText('That change wasn’t saved');
    device.storage.isDiskFull = false;
    await app.press('Save');

    assert.equal((await readRecords(device)).items[0].name, 'Brown rice');
  },
);

testJourney(
  'the stored household opens while the disk is full',
  async device => {
    const app = await renameRiceOnFullDisk(device);
    device.allowWarning(/Saving the access record failed/);
    await app.relaunch({ time: '2027-01-12T12:00' });
    await app.openTab('Food');

    app.assertText(/^Rice$/m);
  },
);
