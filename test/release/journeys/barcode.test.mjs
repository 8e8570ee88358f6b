import assert from 'node:assert/strict';
import { launchApp, seedHousehold, testJourney } from '../harness.mjs';

const EAN_13 = '5012345678900';
const UPC_A = '036000291452';

async function openScanner(device, items = [{}]) {
  await seedHousehold(device, { items });
  const app = await launchApp(device);
  await app.openTab('Food');
  await app.press('Add food');
  await app.press(/^Scan barcode/);
  return app;
}

testJourney(
  'a new barcode is looked up once and fills the editor',
  async device => {
    const product = { product_name: 'Baked beans' };
    device.network.handleRequest = () => ({
      status: 200,
      body: JSON.stringify({ status: 1, code: EAN_13, product }),
    });
    const app = await openScanner(device);
    await device.camera.scanBarcode(EAN_13);

    assert.equal(app.getFieldValue('Name'), 'Baked beans');
    assert.deepEqual(
      device.network.requests.map(({ url }) => new URL(url).pathname),
      [`/api/v2/product/${EAN_13}.json`],
    );
    assert.equal(device.camera.activeConnection, null);
  },
);

testJourney('an offline scan fills only the barcode', async device => {
  const app = await openScanner(device);
  await device.camera.scanBarcode(EAN_13);

  app.assertText('You’re offline');
  assert.equal(app.getFieldValue('Barcode'), EAN_13);
});

testJourney(
  'a saved UPC-A barcode opens its item without a request',
  async device => {
    const app = await openScanner(device, [
      { name: 'Oats', barcode: `0${UPC_A}` },
    ]);
    await device.camera.scanBarcode(UPC_A, 'upc-a');

    app.assertText('Oats');
    app.assertText('In reserve');
    assert.deepEqual(device.network.requests, []);
  },
);

testJourney(
  'a refused camera permission links to system settings',
  async device => {
    device.camera.isPermissionGranted = false;
    const app = await openScanner(device);
    app.assertText('Putby needs the camera');
    await app.press('Open settings');

    assert.deepEqual(device.system.openedUrls, ['app-settings:']);
  },
);
