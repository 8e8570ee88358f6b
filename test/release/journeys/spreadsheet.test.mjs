import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import readXlsxFile from 'read-excel-file/universal';
import writeXlsxFile from 'write-excel-file/universal';
import {
  launchApp,
  readRecords,
  seedHousehold,
  testJourney,
} from '../harness.mjs';

const FIXTURE_PATH = 'test/fixtures/spreadsheets/libreoffice.xlsx';

async function openSettings(device, items = []) {
  await seedHousehold(device, { items });
  const app = await launchApp(device);
  await app.press('Settings');
  return app;
}

async function pickFile(app, device, name, content) {
  device.documentPicker.fileToPick = { name, content };
  await app.press(/^Import spreadsheet/);
  await app.press('Choose a file');
}

async function createWorkbook(rows) {
  const workbook = writeXlsxFile(rows, { dateFormat: 'yyyy-mm-dd' });
  return Buffer.from(await workbook.toArrayBuffer());
}

testJourney('a workbook imports with its dates and locations', async device => {
  const app = await openSettings(device);
  await pickFile(app, device, 'Storage.xlsx', readFileSync(FIXTURE_PATH));
  await app.press('Import 4 items');

  const { household, items } = await readRecords(device);
  const [{ name, reserveBatches }] = items;
  assert.equal(name, 'Crème fraîche');
  assert.equal(reserveBatches[0].bestBefore, '2028-03-04');
  assert.deepEqual(
    household.locations.map(location => location.name),
    ['Basement', 'Chest freezer'],
  );
});

testJourney('an edit to an exported workbook is applied', async device => {
  const app = await openSettings(device, [{ name: 'Crème 🍮', reserveQty: 3 }]);
  await app.press(/^Export spreadsheet/);
  await app.press('Excel workbook');
  const [{ name, content }] = device.documentPicker.savedFiles;
  const [{ data }] = await readXlsxFile(content);
  data[1][data[0].indexOf('Reserve')] = 7.5;
  await pickFile(app, device, name, await createWorkbook(data));
  await app.press('Import 1 item');

  const { items } = await readRecords(device);
  assert.deepEqual(
    items.map(item => [item.name, item.reserveQty]),
    [['Crème 🍮', 7.5]],
  );
});

testJourney('a Weight column sizes bags once answered', async device => {
  const app = await openSettings(device);
  const content = Buffer.from('Item,Bags,Weight\nRICE,,\nWhite rice,4,100 lb');
  await pickFile(app, device, 'Storage.csv', content);
  app.assertText('What is the amount “100 lb” for?');
  await app.press(/^The whole row/, 'radio');
  await app.press('Import 1 item');

  const { items } = await readRecords(device);
  assert.deepEqual(
    items.map(item => [item.reserveQty, item.unit, item.packSize]),
    [[100, 'lb', 25]],
  );
});

testJourney('a sheet over 512 KB is read without a Worker', async device => {
  const rows = Array.from({ length: 500 }, (_, index) => [
    `Jar ${index}`,
    ...Array(50).fill(1),
  ]);
  const headings = ['Name', 'Qty', ...Array(49).fill('Other')];
  const app = await openSettings(device);
  const content = await createWorkbook([headings, ...rows]);
  await pickFile(app, device, 'Jars.xlsx', content);

  app.assertText('Import 500 items');
});

for (const [encoding, expectedText] of [
  ['utf8', 'Crème'],
  ['latin1', 'That file isn’t UTF-8 text'],
]) {
  testJourney(
    `a ${encoding} CSV file shows "${expectedText}"`,
    async device => {
      const app = await openSettings(device);
      const content = Buffer.from('Name,Qty\nCrème,2', encoding);
      await pickFile(app, device, 'pantry.csv', content);

      app.assertText(expectedText);
    },
  );
}
