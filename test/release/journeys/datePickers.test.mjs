import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

async function openExpiryPicker(device) {
  await seedHousehold(device);
  const app = await launchApp(device);
  await app.openTab('Emergency');
  await app.press('Add emergency food');
  await app.fillField('Name', 'Family kit');
  await app.fillField('People fed per unit', '4');
  await app.fillField('Days per unit', '30');
  await app.press(/^Expiry date/);
  return app;
}

async function saveAndReadExpiry(app, device) {
  await app.press('Save');
  return (await readRecords(device)).emergencyItems[0].expires;
}

for (const timeZone of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  testJourney(
    `a picked date is stored unshifted in ${timeZone}`,
    { timeZone },
    async device => {
      const app = await openExpiryPicker(device);
      await device.datePicker.selectDate('2040-07-01');
      if (device.isIos) await app.press('Done');

      assert.equal(await saveAndReadExpiry(app, device), '2040-07-01');
    },
  );
}

testJourney('a cancelled date picker sets no date', async device => {
  const app = await openExpiryPicker(device);
  if (device.isIos) await app.press('Close');
  else await device.datePicker.dismissDialog();

  assert.equal(await saveAndReadExpiry(app, device), null);
});
