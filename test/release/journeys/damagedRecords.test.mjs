import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

async function launchDamaged(device, keyPattern) {
  await seedHousehold(device, {
    items: [{}, { name: 'Oats' }],
    prepare: session => session.simulateWeeks(2),
  });
  const { entries } = device.storage;
  entries.set(
    [...entries.keys()].find(key => keyPattern.test(key)),
    '{"name":',
  );
  return launchApp(device);
}

const readItemNames = async device =>
  (await readRecords(device)).items.map(item => item.name);

testJourney(
  'a damaged item is named, and the rest exports and restores',
  async device => {
    const app = await launchDamaged(device, /items\//);
    app.assertText(/Set aside: Rice/);
    await app.press('Settings');
    await app.press(/^Export backup/);
    [device.documentPicker.fileToPick] = device.documentPicker.savedFiles;
    device.storage.entries.clear();
    await app.relaunch();
    await app.press('Restore from a backup');
    await app.press(/^Choose/);
    app.assertText(/Couldn’t be read: Rice/);
    await app.press(/^Restore/);

    app.assertText(/weekly reminder/);
    assert.deepEqual(await readItemNames(device), ['Oats']);
    assert.equal((await readRecords(device)).weekCloses.count, 2);
  },
);

testJourney('a damaged household is set up again', async device => {
  const app = await launchDamaged(device, /household$/);
  await app.press('Set up again');
  await app.press('Save');

  app.assertText('Your reserve');
  assert.deepEqual(await readItemNames(device), ['Rice', 'Oats']);
});

testJourney('deleting an item is undone from the toast', async device => {
  await seedHousehold(device, { items: [{}] });
  const app = await launchApp(device);
  await app.openTab('Food');
  await app.press(/^Rice/);
  await app.press('Edit');
  await app.press('Delete item');
  await app.press('Delete');
  await app.press('Undo');

  assert.equal((await readRecords(device)).items[0].archived, false);
});
