import { buildItem } from '../../../test/factories';
import { reviewCsv } from '../../../test/spreadsheets';

test('spellings of an own unit merge into the first, with no note', () => {
  expect(reviewCsv('Item,Qty\nZorbo,1 Bunch\nZorbo,2 bunches')).toMatchObject({
    newItems: [{ unit: 'Bunch', reserveQty: 3 }],
    skippedRows: [],
    noteGroups: [],
  });
});

test('a row counts an existing item in its own unit', () => {
  const item = buildItem({ name: 'Paper', unit: 'Ries' });
  const { updates } = reviewCsv('Item,Qty,Unit\nPaper,4,ries', [item]);
  expect(updates).toMatchObject([{ changes: { reserveQty: 4 } }]);
});
