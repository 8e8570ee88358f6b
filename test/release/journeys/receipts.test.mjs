import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

const ORDER = ['RICE 2KG 3.80', 'OATS 2 x 2.00 4.00', 'Total (inc VAT) 7.80'];

testJourney(
  'a screenshot of an order is counted once, also when it is pasted after a restart',
  {},
  async device => {
    await seedHousehold(device, {
      household: { weeklyExtraBudget: 0 },
      items: [{}, { name: 'Oats' }],
    });
    device.imagePicker.photosToPick = [ORDER];
    const app = await launchApp(device);
    await app.openTab('Shopping');
    await app.press('Scan receipt');
    await app.press('Photos');
    await app.press('Done');
    app.assertText('Adds up');
    await app.press('Apply 2 matches');
    const fileNames = [...device.fileSystem.files.keys()];
    assert.ok(!fileNames.some(name => name.endsWith('.png')));

    await app.relaunch();
    await app.openTab('Shopping');
    await app.press('Scan receipt');
    await app.press('Paste');
    await app.fillField('Order text', ORDER.join('\n'));
    await app.press('Read order');
    app.assertText('Already counted');
    await app.press('Done');

    const { openList } = await readRecords(device);
    assert.deepEqual(
      openList.lines
        .filter(line => line.checked)
        .map(line => [line.name, line.boughtPacks, line.packSize]),
      [
        ['Oats', 2, 1],
        ['Rice', 1, 2],
      ],
    );
  },
);
