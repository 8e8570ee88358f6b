import assert from 'node:assert/strict';
import { launchApp, seedHousehold, testJourney } from '../harness.mjs';

async function photographReceipt(device) {
  await seedHousehold(device, { items: [{ name: 'Peanut butter' }] });
  const app = await launchApp(device);
  await app.openTab('Shopping');
  await app.press('Generate list');
  await app.press('Scan receipt');
  device.camera.printedRows = [
    'CORNER SHOP',
    'PEANUT BUTTER 2.00',
    'TOTAL 2.00',
  ];
  await app.press('Take photo');
  return app;
}

testJourney(
  'a photographed receipt checks its line on the list',
  async device => {
    const app = await photographReceipt(device);
    await app.press('Done');
    await app.press(/^Apply 1/);

    const line = app.findByRole('checkbox', /^Peanut butter, Regular/);
    assert.equal(line.props.accessibilityState.checked, true);
  },
);

testJourney('a receipt photo is deleted after recognition', async device => {
  const app = await photographReceipt(device);

  app.assertText('Photo 1 read');
  assert.deepEqual([...device.fileSystem.files.keys()], []);
});
