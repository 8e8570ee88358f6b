import {
  isPurchasePending,
  recordPendingPurchase,
  recordStoreAnswer,
} from '../../domain/access/access';
import type { Entitlement } from '../../domain/access/entitlement';
import type { Services } from '../../services/Services';
import type { Preferences } from '../preferences';
import { selectIsReady } from '../selectors/records';
import type { StoreCore } from '../StoreCore';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';
export type RestoreOutcome =
  'restored' | 'pending' | 'nothingToRestore' | 'failed';

/** Actions on the subscription and the preferences, which belong to the device and not to the household. */
export function createDeviceActions(
  core: StoreCore,
  { billing, clock }: Pick<Services, 'billing' | 'clock'>,
) {
  const { queue, repository, state } = core;
  let latestRequestNumber = 0;
  let appliedRequestNumber = 0;

  /** The record in memory stays in force when the write fails, so a purchase is never withheld. */
  function saveAccess(): Promise<void> {
    return queue.enqueue(async () => {
      if (!selectIsReady(state.getState())) return;
      const { access } = state.getState();
      await repository.saveDeviceRecords({ access }).catch((error: unknown) => {
        console.warn('Saving the access record failed', error);
      });
    });
  }

  /** Ignores the answer to a request that started before an answer already applied. */
  function applyStoreAnswer(
    entitlement: Entitlement,
    requestNumber = ++latestRequestNumber,
  ): Promise<void> {
    if (requestNumber < appliedRequestNumber) return Promise.resolve();
    appliedRequestNumber = requestNumber;
    state.setState(({ access }) => ({
      access: recordStoreAnswer(access, entitlement, clock.getNow()),
    }));
    return saveAccess();
  }

  return {
    refreshTime: () => core.refreshTime(),

    /** Stores the latest time seen, so that it survives a relaunch with the clock set back. */
    saveTime(): Promise<void> {
      core.refreshTime();
      return saveAccess();
    },

    /** Resolves false when the store is unreachable, and the cached entitlement stays in force. */
    async refreshEntitlement(): Promise<boolean> {
      const requestNumber = ++latestRequestNumber;
      const entitlement = await billing.getEntitlement().catch(() => null);
      if (entitlement) await applyStoreAnswer(entitlement, requestNumber);
      return entitlement !== null;
    },

    async purchaseSubscription(
      plan: 'trial' | 'monthly',
    ): Promise<PurchaseOutcome> {
      const purchase =
        plan === 'trial' ? billing.startTrial() : billing.purchaseMonthly();
      const result = await purchase.catch(
        () => ({ status: 'failed' }) as const,
      );
      if (result.status === 'purchased') {
        await applyStoreAnswer(result.entitlement);
      } else if (result.status === 'pending') {
        state.setState(({ access }) => ({
          access: recordPendingPurchase(access, clock.getNow()),
        }));
        await saveAccess();
      }
      return result.status;
    },

    async restoreSubscription(): Promise<RestoreOutcome> {
      const entitlement = await billing.restore().catch(() => null);
      if (!entitlement) return 'failed';
      await applyStoreAnswer(entitlement);
      if (entitlement.active) return 'restored';
      return isPurchasePending(state.getState().access)
        ? 'pending'
        : 'nothingToRestore';
    },

    updatePreferences(changes: Partial<Preferences>): Promise<boolean> {
      return queue.enqueue(async () => {
        if (!selectIsReady(state.getState())) return false;
        const preferences = { ...state.getState().preferences, ...changes };
        try {
          await repository.saveDeviceRecords({ preferences });
        } catch {
          return core.reportFailure({ code: 'saveFailed' });
        }
        state.setState({ preferences });
        return true;
      });
    },
  };
}
