import { createSession } from '../../test/factories';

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
