import {
  parseBarcodeCell,
  parseCategoryCell,
  parseNameCell,
  parseUnitCell,
} from './textCells';

test.each([
  ['Pounds', 'lb'],
  ['lbs.', 'lb'],
  ['KG', 'kg'],
  ['kgs', 'kg'],
  ['mL', 'ml'],
  ['litres', 'L'],
  ['Tins', 'can'],
  ['Boxes', 'box'],
  ['packets', 'pack'],
  ['pcs', 'piece'],
  ['each', 'piece'],
  ['Pails', 'pail'],
  ['Slices', 'Slices'],
  ['Sixpacks', 'Sixpacks'],
  ['Netz', 'Netz'],
  ['Fass', 'Fass'],
  ['Ries', 'Ries'],
])('reads the unit %s as %s', (cell, value) => {
  expect(parseUnitCell(cell)).toEqual({ value });
});

test.each([
  ['PRODUCE', 'Produce'],
  ['canned goods', 'Canned'],
  ['asian sauces', 'Asian sauces'],
])('reads the category %s as %s', (cell, value) => {
  expect(parseCategoryCell(cell)).toEqual({ value });
});

test("keeps the apostrophe of 'Nduja", () => {
  expect(parseNameCell("'Nduja")).toEqual({ value: "'Nduja" });
});

test.each([
  '042563008123',
  '42563008123',
  '42563008123.0',
  '0 42563 00812 3',
  '="042563008123"',
  "'042563008123",
])('normalises the barcode %s', cell => {
  expect(parseBarcodeCell(cell)).toEqual({ value: '0042563008123' });
});

test.each([
  ['5.01E+12', 'truncated-barcode'],
  ['5,01235E+12', 'truncated-barcode'],
  ['5010000000000', 'truncated-barcode'],
  ['5012345678901', 'unknown-value'],
])('rejects the barcode %s as %s', (cell, error) => {
  expect(parseBarcodeCell(cell)).toEqual({ error });
});
