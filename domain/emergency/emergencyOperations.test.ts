import { selectEmergencyDays } from '../../store/selectors/records';
import { createSession, relaunchSession, TODAY } from '../../test/factories';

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

describe('a deleted entry', () => {
  async function deleteKit() {
    const session = await createSession({ emergencyItems: [{}] });
    const [{ id }] = session.records.emergencyItems;
    await session.actions.deleteEmergencyItem(id);
    return { session: await relaunchSession(session), id };
  }

  test('stays stored with its deletion date', async () => {
    const { session } = await deleteKit();
    expect(session.records.emergencyItems).toMatchObject([
      { deletedOn: TODAY },
    ]);
  });

  test('adds no days', async () => {
    const { session } = await deleteKit();
    expect(selectEmergencyDays(session.store.getState())).toBe(0);
  });

  test('cannot be edited', async () => {
    const { session, id } = await deleteKit();
    expect(await session.actions.updateEmergencyItem(id, { units: 2 })).toBe(
      false,
    );
  });
});
