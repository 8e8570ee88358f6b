import { buildItem } from '../../test/factories';
import { findDuplicate } from './duplicates';

const BARCODE = '4006381333931';
const rice = buildItem();
const oats = buildItem({
  name: 'Oats',
  otherPacks: [{ size: 2, barcode: BARCODE }],
});

test('the barcode of any pack is reported before a name', () => {
  expect(findDuplicate([rice, oats], buildItem({ barcode: BARCODE }))).toEqual({
    field: 'barcode',
    item: oats,
  });
});

test('a deleted item is no duplicate', () => {
  expect(findDuplicate([{ ...rice, archived: true }], rice)).toBeNull();
});
