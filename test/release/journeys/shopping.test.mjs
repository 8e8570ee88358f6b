import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

testJourney(
  'a shop by aisle carries its unchecked one-off line to the next list',
  async device => {
    await seedHousehold(device, { items: [{}] });
    const app = await launchApp(device);
    await app.openTab('Shopping');
    await app.press('Generate list');
    await app.press('In the store');
    await app.press('Add to list');
    await app.fillField('Search or type anything', 'Birthday card');
    await app.press(/as a one-off/);
    await app.press('Done');
    await app.press(/^Rice/, 'checkbox');
    await app.press('Confirm purchases');
    await app.press('Confirm 2 checked items');
    await app.press('Done');
    await app.relaunch({ time: '2027-01-12T09:00' });
    await app.openTab('Shopping');
    await app.press('Another list');

    app.assertText('Birthday card');
    const [rice] = (await readRecords(device)).items;
    assert.deepEqual([rice.pantryQty, rice.reserveQty], [1, 10]);
  },
);

testJourney(
  'a case lot carries its overspend until it is cleared',
  async device => {
    await seedHousehold(device, { items: [{}] });
    const app = await launchApp(device);
    await app.openTab('Food');
    await app.press(/^Rice,/);
    await app.press('Bought some');
    await app.press('To reserve', 'radio');
    await app.fillField('Quantity', '12');
    await app.fillField('Price paid in all', '50');
    await app.press('Add to stock');
    await app.relaunch({ time: '2027-01-12T09:00' });
    await app.openTab('Shopping');
    app.assertText('$30.00 spent ahead');
    await app.press('Clear');

    const { household } = await readRecords(device);
    assert.equal(household.weekBudgets[0].cleared, 30);
  },
);

testJourney('a late confirm is filed under the picked date', async device => {
  await seedHousehold(device, { items: [{}] });
  const app = await launchApp(device);
  async function pickShopDate(date) {
    await app.press(/^Day of the trip/);
    await device.datePicker.selectDate(date);
    if (device.isIos) await app.press('Done');
  }
  await app.openTab('Shopping');
  await app.press('Generate list');
  await app.press('Tick all');
  await app.relaunch({ time: '2027-01-19T09:00' });
  await app.openTab('Shopping');
  await app.press('Confirm purchases');
  await pickShopDate('2027-01-20');
  app.assertText('Choose today or an earlier day.');
  await pickShopDate('2027-01-16');
  await app.press('We shopped on January 16');

  app.assertText('What you used');
  const [rice] = (await readRecords(device)).items;
  assert.equal(rice.reserveBatches[0].storedOn, '2027-01-16');
});
