import { buildItem } from '../../../test/factories';
import { reviewCsv } from '../../../test/spreadsheets';
import { LANGUAGES } from '../../language/vocabulary';
import { estimateCaloriesPerUnit } from '../../nutrition/estimate';
import { exportSpreadsheet } from '../exportSpreadsheet';
import { parseSpreadsheet } from '../parseSpreadsheet';

const parseUnits = (text, language) =>
  parseSpreadsheet(text, { language }).rows.map(({ unit }) => unit);

test.each([
  ['Item,Qty,Unit\nLasagna,2,pan', 'pan'],
  ['Name,Qty\nJam,2 Glas', 'Glas'],
  ['Item,Qty\nLasagna,2 pan trays', 'pan trays'],
  ['Item,Qty (pan)\nLasagna,2', undefined],
  ['Lasagna,2 pan\n', 'pan'],
  ['Artikel;Anzahl\nLasagne;2 pan', 'pan'],
])('an English phone does not translate the unit in %j', (text, expected) => {
  expect(parseUnits(text, 'en-US')).toEqual([expected]);
});

test.each([
  ['Producto;Cantidad;Unidad\nChapata;2;pan', 'loaf'],
  ['Name;Menge\nHonig;2 Glas', 'jar'],
  ['Name;Dosen\nMais;2', 'can'],
  ['Name;Einheit;Keller;Garage\nHonig;Glas;2;', 'jar'],
])('the headings of %j select the language of its units', (text, expected) => {
  expect(parseUnits(text, 'en-US')).toEqual([expected]);
});

test("the phone's language applies under headings in another", () => {
  expect(parseUnits('Product,Amount\nHonig,2 Glas', 'de')).toEqual(['jar']);
});

test('an own unit does not match the built-in unit of another language', () => {
  const item = buildItem({ name: 'Cornbread', unit: 'pan' });
  expect(
    reviewCsv('Item,Qty\nCornbread,2 loaves', [item]).skippedRows,
  ).toMatchObject([{ code: 'unit-mismatch' }]);
});

test("a stored own unit matches the same word in the sheet's language", () => {
  const item = buildItem({ name: 'Honig', unit: 'Glas' });
  expect(
    reviewCsv('Artikel;Anzahl\nHonig;4 Gläser', [item]).updates,
  ).toMatchObject([{ changes: { reserveQty: 4 } }]);
});

test.each(LANGUAGES)(
  'an export in %s keeps its units on a phone in any language',
  exportLanguage => {
    const units = ['Glas', 'jar', 'loaf', 'pan'];
    const items = units.map((unit, index) =>
      buildItem({
        name: `Zorbo ${index}`,
        unit,
        calorieLabel: { source: 'user', kcal: 420, quantity: 1, unit },
      }),
    );
    const { text } = exportSpreadsheet(items, '.', [], exportLanguage);
    for (const language of LANGUAGES) {
      expect(parseSpreadsheet(text, { language }).rows).toMatchObject(
        units.map(unit => ({ unit, details: { calorieLabel: { unit } } })),
      );
    }
  },
);

test('the own unit "pan" does not get the calories of a loaf', () => {
  expect(estimateCaloriesPerUnit({ name: 'Bread', unit: 'pan' })).toBe(
    estimateCaloriesPerUnit({ name: 'Bread', unit: 'tray' }),
  );
});
