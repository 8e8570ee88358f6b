import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

const FIRST_BARCODE = '0042563008123';
const SECOND_BARCODE = '5012345678900';

async function scanFromFood(app, device, barcode) {
  await app.press('Add food');
  await app.press(/^Scan barcode/);
  await device.camera.scanBarcode(barcode);
}

testJourney(
  'a second brand joins Rice, and both codes open it',
  async device => {
    const product = { product_name: 'Tilda basmati rice', quantity: '500 g' };
    device.network.handleRequest = () => ({
      status: 200,
      body: JSON.stringify({ status: 1, code: SECOND_BARCODE, product }),
    });
    await seedHousehold(device, { items: [{ barcode: FIRST_BARCODE }] });
    const app = await launchApp(device);
    await app.openTab('Food');
    await scanFromFood(app, device, SECOND_BARCODE);
    app.assertText('Another brand of Rice?');
    await app.press('Add to it');
    await app.press('Add this pack');

    for (const barcode of [FIRST_BARCODE, SECOND_BARCODE]) {
      await app.relaunch();
      await app.openTab('Food');
      await scanFromFood(app, device, barcode);
      app.assertText('Pack of 0.5 kg');
    }
    assert.equal(device.network.requests.length, 1);
  },
);

testJourney('a long-term food takes a goal in Arabic digits', async device => {
  await seedHousehold(device, { items: [{}] });
  const app = await launchApp(device);
  await app.openTab('Food');
  await app.press('Add food');
  await app.press(/^Manual/);
  await app.fillField('Name', 'long-term wh');
  await app.press('Fill in Long-term wheat');
  await app.fillField('Goal', '٧٥٫٥');
  await app.press('Save');

  const { items } = await readRecords(device);
  const wheat = items.find(item => item.isLongTerm);
  assert.equal(wheat.longTermGoal, 75.5);
  assert.equal(wheat.otherPacks.length, 2);
});
