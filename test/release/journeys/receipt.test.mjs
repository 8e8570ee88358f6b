import assert from 'node:assert/strict';
import { launchApp, seedHousehold, testJourney } from '../harness.mjs';
import { createTranslator } from '../host/translations.mjs';

const inGerman = createTranslator('de');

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

testJourney(
  'a German receipt is matched on a German phone',
  { locale: 'de-DE', currencyCode: 'EUR' },
  async device => {
    await seedHousehold(device, { items: [{ name: 'Käse' }] });
    const app = await launchApp(device);
    await app.openTab(inGerman('Shopping', 'tab'));
    await app.press(inGerman('Scan receipt'));
    device.camera.printedRows = [
      'BERGKAESE 4,00 B',
      '2 Stk x 2,00',
      'SUMME EUR 4,00',
    ];
    await app.press(inGerman('Take photo'));
    await app.press(inGerman('Done'));

    app.assertText(/Käse × 2/);
  },
);
