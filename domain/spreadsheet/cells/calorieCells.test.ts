import { createSession } from '../../../test/factories';
import {
  exportRows,
  importCsv,
  importRows,
  reviewCsv,
} from '../../../test/spreadsheets';
import { getItemNutrients } from '../../nutrition/itemNutrients';
import { parseSpreadsheet } from '../parseSpreadsheet';

const getKcalPerUnit = item => getItemNutrients(item).perUnit.kcal;

test.each([
  ['Item,Qty,Calories per can\nZorbo,4 cans,420', 420],
  ['Item,Qty,Calories\nZorbo,4 cans,420/can', 420],
  ['Item,Qty,Calories each\nZorbo,4,420', 420],
  ['Item,Qty,kcal/100g\nZorbo,4 kg,350', 3500],
  ['Item,Qty,Energy (kcal per 100 g)\nZorbo,4 cans of 400 g,90', 360],
  ['Item,Qty,Calories (per lb)\nZorbo,4 lb,1600', 1600],
  ['Item,Qty,Total calories\nZorbo,4 cans,2000', 500],
  ['Item,Qty,Calories per serving,Servings\nZorbo,4 cans,120,3.5', 420],
  ['Item,Qty,Calories per container\nZorbo,4 buckets of 25 lb,40000', 1600],
  ['Item,Qty,Size,Calories each\nZorbo,3,2 kg,7000', 3500],
])('%j holds %d kcal in one unit', (text, kcal) => {
  expect(getKcalPerUnit(reviewCsv(text).newItems[0])).toBeCloseTo(kcal);
});

test.each([
  ['Item,Qty,kcal/100g\nZorbo,4 kg,1500', 'out-of-range'],
  ['Item,Qty,Calories per serving\nZorbo,4 cans,120', 'missing-unit'],
  ['Item,Qty,Calories per can\nZorbo,4 cans,900 kJ', 'unknown-value'],
])('%j is left out as %s', (text, code) => {
  const { newItems, noteGroups } = reviewCsv(text);
  expect(newItems[0].calorieLabel).toBeFalsy();
  expect(noteGroups).toMatchObject([{ code }]);
});

test('a column in kilojoules is not used', () => {
  expect(
    parseSpreadsheet('Item,Energy (kJ)\nZorbo,900').columns[1].field,
  ).toBeNull();
});

test('a figure without a basis raises a question, which an option answers', () => {
  const text = 'Item,Qty,Calories\nZorbo,4 kg,350';
  expect(parseSpreadsheet(text).questions).toMatchObject([
    { id: 'calorieBasis' },
  ]);
  expect(
    parseSpreadsheet(text, { calorieBasis: '100 g' }).rows[0].details,
  ).toMatchObject({
    calorieLabel: { kcal: 350, quantity: 100, unit: 'g' },
  });
});

test('an exported figure can be edited', async () => {
  const session = await createSession();
  await importCsv(session, 'Item,Qty,kcal/100g\nZorbo,4 kg,350');
  const [row] = exportRows(session);
  await importRows(session, [
    { ...row, Calories: row.Calories.replace('350', '300') },
  ]);
  expect(getKcalPerUnit(session.getItem('Zorbo'))).toBeCloseTo(3000);
});
