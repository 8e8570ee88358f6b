import assert from 'node:assert/strict';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';
import { createTranslator } from '../host/translations.mjs';

const GERMANY = {
  locale: 'de-DE',
  currencyCode: 'EUR',
  timeZone: 'Europe/Berlin',
};
const inGerman = createTranslator('de');

testJourney(
  'a first week in German takes decimal commas',
  GERMANY,
  async device => {
    const app = await launchApp(device);
    const press = label => app.press(inGerman(label));
    const fillField = (label, text) => app.fillField(inGerman(label), text);
    await press('Get started');
    await fillField('Extra to spend each week', '12,50');
    await press('Save');
    await press('Start trial');
    await press('Add item');
    await fillField('Name', 'Reis');
    await fillField('Pack size', '0,5');
    await fillField('Price per pack', '1,25');
    await fillField('Weekly use', '1,5');
    await press('Save');
    await app.openTab(inGerman('Shopping', 'tab'));
    await press('Generate list');
    app.assertText(/12,50\s€/);
    await press('Tick all');
    await press('Confirm purchases');
    await press('Done');
    await app.relaunch({ time: '2027-01-17T18:00' });
    await press('Close week');
    app.assertText('11. – 17. Januar');
    await press('Close week');

    const { household, items } = await readRecords(device);
    assert.deepEqual([household.currency, household.weekStartDay], ['EUR', 1]);
    assert.deepEqual(
      [items[0].unit, items[0].pantryQty, items[0].reserveQty],
      ['kg', 0, 5],
    );
  },
);

testJourney('a backup made in English restores in French', async device => {
  await seedHousehold(device, {
    items: [{ name: 'Tuna', category: 'Canned', unit: 'can', pantryQty: 3 }],
  });
  const app = await launchApp(device);
  const { items } = await readRecords(device);
  await app.press('Settings');
  await app.press(/^Export backup/);
  [device.documentPicker.fileToPick] = device.documentPicker.savedFiles;
  device.storage.entries.clear();
  device.locale = 'fr-FR';
  const inFrench = createTranslator('fr');
  await app.relaunch();
  await app.press(inFrench('Restore from a backup'));
  await app.press(inFrench('Choose a file'));
  await app.press(inFrench('Restore backup'));
  await app.openTab(inFrench('Food', 'tab'));

  app.assertText('Tuna');
  app.assertText('3 conserves');
  assert.deepEqual((await readRecords(device)).items, items);
});

testJourney('a message shows an escape sequence verbatim', async device => {
  const name = String.raw`Rice \x41`;
  await seedHousehold(device, { items: [{ name }] });
  const app = await launchApp(device);
  await app.openTab('Food');
  await app.press(/^Rice/);
  await app.press(/^Edit/);
  await app.press('Delete item');

  app.assertText(`Delete ${name}?`);
});
