import { buildItem, createSession } from '../../test/factories';
import { readStoredRecords } from '../../test/readStoredRecords';
import { countRecords } from './recordCounts';

test('active items are counted by kind', async () => {
  const { storage } = await createSession({ emergencyItems: [{}] });
  const items = [
    buildItem(),
    buildItem({ name: 'Oats', archived: true }),
    buildItem({ name: 'Soap', kind: 'supply' }),
  ];
  const records = { ...(await readStoredRecords(storage)), items };
  expect(countRecords(records)).toMatchObject({
    foodCount: 1,
    supplyCount: 1,
    emergencyItemCount: 1,
  });
});
