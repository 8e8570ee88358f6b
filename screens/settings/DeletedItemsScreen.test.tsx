import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/renderApp';

test('a deleted item is restored with its stock', async () => {
  const app = await renderApp({
    items: [{ reserveQty: 3 }],
    prepare: session => session.actions.deleteItem(session.getItem('Rice').id),
  });
  await press('Settings');
  await press('Deleted items');
  await press('Restore Rice');
  expect(screen.getByText('No deleted items')).toBeOnTheScreen();
  expect(await app.readItem('Rice')).toMatchObject({
    archived: false,
    reserveQty: 3,
  });
});

test('a deleted emergency entry is restored', async () => {
  const app = await renderApp({
    emergencyItems: [{}],
    prepare: ({ actions, records }) =>
      actions.deleteEmergencyItem(records.emergencyItems[0].id),
  });
  await press('Settings');
  await press('Deleted items');
  await press('Restore Family kit');
  const [entry] = (await app.readRecords()).emergencyItems;
  expect([entry.name, entry.deletedOn]).toEqual(['Family kit', undefined]);
});
