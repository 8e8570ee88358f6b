import assert from 'node:assert/strict';
import { launchApp, seedHousehold, testJourney } from '../harness.mjs';

const ANDROID_ONLY = { platforms: ['android'] };

async function openRice(device) {
  await seedHousehold(device, { items: [{ reserveQty: 5 }] });
  const app = await launchApp(device);
  await app.openTab('Food');
  await app.press(/^Rice/);
  return app;
}

testJourney(
  'back closes a sheet route and keeps the screen beneath',
  ANDROID_ONLY,
  async device => {
    const app = await openRice(device);
    await app.press('Move stock');
    app.assertNoText('Used some');
    await app.pressBack();

    app.assertText('Used some');
  },
);

testJourney(
  'back closes a modal sheet and keeps the screen beneath',
  ANDROID_ONLY,
  async device => {
    const app = await openRice(device);
    await app.press('Edit');
    await app.press(/^Category/);
    app.assertNoText('Pack size');
    await app.pressBack();

    assert.equal(app.getFieldValue('Name'), 'Rice');
  },
);

testJourney(
  'back asks before it discards typed text',
  ANDROID_ONLY,
  async device => {
    const app = await openRice(device);
    await app.press('Edit');
    await app.fillField('Name', 'Brown rice');
    await app.pressBack();
    await app.press('Keep editing');

    assert.equal(app.getFieldValue('Name'), 'Brown rice');
  },
);

testJourney(
  'back leaves the app from the Dashboard',
  ANDROID_ONLY,
  async device => {
    await seedHousehold(device);
    const app = await launchApp(device);
    await app.pressBack();

    assert.equal(device.system.exitCount, 1);
  },
);
