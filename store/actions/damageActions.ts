import { EMPTY_DAMAGE_REPORT } from '../damageReport';
import type { StoreCore } from '../StoreCore';

/** Actions on the records that were set aside. They work while read-only, because they change no intact record. */
export function createDamageActions(core: StoreCore) {
  const { queue, repository, state } = core;

  const runWrite = (write: () => Promise<void>) =>
    queue.enqueue(write).then(
      () => true,
      () => core.reportFailure({ code: 'saveFailed' }),
    );

  return {
    acknowledgeDamage: () =>
      runWrite(async () => {
        const damageReport = {
          ...state.getState().damageReport,
          isAcknowledged: true,
        };
        await repository.saveDeviceRecords({ damageReport });
        state.setState({ damageReport });
      }),

    removeDamagedRecords: () =>
      runWrite(async () => {
        await repository.removeDamagedRecords();
        state.setState({ damageReport: EMPTY_DAMAGE_REPORT });
      }),
  };
}
