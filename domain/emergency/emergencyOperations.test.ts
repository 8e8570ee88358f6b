import { createSession, relaunchSession } from '../../test/factories';

test.each([
  [2, [1]],
  [1, []],
])('using one of %p units leaves %j', async (units, expected) => {
  const session = await createSession({ emergencyItems: [{ units }] });
  await session.actions.consumeEmergencyUnit(
    session.records.emergencyItems[0].id,
  );
  expect(session.records.emergencyItems.map(entry => entry.units)).toEqual(
    expected,
  );
});

test('restoring a deleted entry twice brings it back once', async () => {
  const session = await createSession({ emergencyItems: [{}] });
  const [entry] = session.records.emergencyItems;
  await session.actions.deleteEmergencyItem(entry.id);
  await session.actions.restoreEmergencyItem(entry);
  await session.actions.restoreEmergencyItem(entry);
  expect((await relaunchSession(session)).records.emergencyItems).toEqual([
    entry,
  ]);
});
