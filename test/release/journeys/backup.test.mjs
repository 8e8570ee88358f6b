import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

const ITEMS = [{ name: 'Crème de marrons', reserveQty: 3 }];

async function openSettings(device) {
  await seedHousehold(device, { items: ITEMS });
  const app = await launchApp(device);
  await app.press('Settings');
  return app;
}

testJourney('an exported backup restores a new installation', async device => {
  const app = await openSettings(device);
  const { items } = await readRecords(device);
  await app.press(/^Export backup/);
  [device.documentPicker.fileToPick] = device.documentPicker.savedFiles;
  device.storage.entries.clear();
  await app.relaunch();
  await app.press('Restore from a backup');
  await app.press(/^Choose/);
  await app.press(/^Restore/);

  assert.deepEqual((await readRecords(device)).items, items);
  assert.deepEqual([...device.fileSystem.files.keys()], []);
});

testJourney('a saved backup counts as the last export', async device => {
  const app = await openSettings(device);
  await app.press(/^Export backup/);

  app.assertText('Last exported today');
  assert.match(device.documentPicker.savedFiles[0].name, /2027-01-11\.json$/);
});

testJourney('a cancelled save does not count as an export', async device => {
  device.documentPicker.isSaveCancelled = true;
  const app = await openSettings(device);
  await app.press(/^Export backup/);

  app.assertNoText(/Last exported|couldn’t be exported/);
});

testJourney(
  'a file that is not a backup is refused with the cause',
  async device => {
    device.documentPicker.fileToPick = { name: 'package.json', content: '{}' };
    const app = await openSettings(device);
    await app.press(/^Import backup/);
    await app.press(/^Choose/);

    app.assertText('That isn’t a Putby backup');
  },
);

testJourney('a backup that was saved as Latin-1 is refused', async device => {
  const app = await openSettings(device);
  await app.press(/^Export backup/);
  const [{ name, content }] = device.documentPicker.savedFiles;
  const unescapedJson = JSON.stringify(JSON.parse(content));
  device.documentPicker.fileToPick = {
    name,
    content: Buffer.from(unescapedJson, 'latin1'),
  };
  await app.press(/^Import backup/);
  await app.press(/^Choose/);

  app.assertText('That file isn’t UTF-8 text');
});

testJourney(
  'a shared backup is complete when the share sheet opens',
  async device => {
    const app = await openSettings(device);
    await app.press(/^Share/);

    const [{ content }] = device.share.sharedFiles;
    assert.match(JSON.stringify(JSON.parse(content)), /Crème de marrons/);
  },
);
