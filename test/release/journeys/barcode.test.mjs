import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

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

testJourney(
  'the dates of GS1 codes scanned on the list are stored at a later confirm',
  async device => {
    await seedHousehold(device, {
      items: [{ barcode: EAN_13, weeklyUse: 3 }],
      prepare: session => session.actions.generateList(),
    });
    const app = await launchApp(device);
    await app.openTab('Shopping');
    await app.press('Scan to check off');
    for (const [code, format] of [
      [`\u001d010${EAN_13}15280331`, 'data-matrix'],
      [`https://id.example/01/0${EAN_13}?15=280430`, 'qr'],
      [`010${EAN_13}10A1\u001d17280500`, 'code-128'],
    ]) {
      await device.camera.scanBarcode(code, format);
      await device.settle(2000);
    }
    await app.press('Done');
    await app.relaunch({ time: '2027-01-12T09:00' });
    await app.openTab('Shopping');
    await app.press('Tick all');
    await app.press('Confirm purchases');

    const [rice] = (await readRecords(device)).items;
    assert.deepEqual(
      rice.pantryBatches.map(batch => [batch.quantity, batch.bestBefore]),
      [
        [1, '2028-03-31'],
        [1, '2028-04-30'],
        [1, '2028-05-31'],
      ],
    );
    assert.deepEqual(device.network.requests, []);
    assert.deepEqual(device.system.openedUrls, []);
  },
);

testJourney('an unknown barcode joins an item in two taps', async device => {
  const app = await openScanner(device, [{ barcode: `0${UPC_A}` }]);
  await device.camera.scanBarcode(EAN_13);
  await app.press('Add to it');
  await app.press(/^Rice/, 'radio');

  const [rice] = (await readRecords(device)).items;
  assert.deepEqual(rice.otherPacks, [{ size: 1, barcode: EAN_13, price: 0 }]);
  app.assertText('In reserve');
});
