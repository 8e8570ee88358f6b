import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import NativeBilling, {
  type StoreOffer,
  type StorePurchase,
} from '../../specs/NativeBilling';
import type { Clock } from '../clock/Clock';
import type { StorageService } from '../storage/StorageService';
import type { BillingService, PurchaseResult } from './BillingService';
import { deriveEntitlement } from './deriveEntitlement';
import { selectOffers } from './selectOffers';

const PRODUCT_ID = 'app.putby.monthly';
const TRIAL_END_KEY = 'billing/trialEndsAtMs';

const QUERY_TIMEOUT_MS = 20_000;
/** For calls that show a store sheet, where the user may have to sign in or add a card. */
const SHEET_TIMEOUT_MS = 10 * millisecondsInMinute;

/** Neither store guarantees a callback. A purchase that completes after its timeout still emits `onPurchasesChanged`. */
function rejectOnTimeout<Result>(request: Promise<Result>, timeoutMs: number) {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Error(`The store request timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

const queryOffers = async () =>
  selectOffers(
    await rejectOnTimeout(
      NativeBilling.getOffers(PRODUCT_ID),
      QUERY_TIMEOUT_MS,
    ),
  );

const queryPurchases = () =>
  rejectOnTimeout(NativeBilling.getPurchases(PRODUCT_ID), QUERY_TIMEOUT_MS);

export function createBillingService({
  storage,
  clock,
}: {
  storage: StorageService;
  clock: Clock;
}): BillingService {
  async function createEntitlement(purchases: StorePurchase[]) {
    const entries = await storage.getMany([TRIAL_END_KEY]);
    const trialEndsAtMs = Number(entries[TRIAL_END_KEY]) || null;
    return deriveEntitlement(purchases, trialEndsAtMs, clock.getNow());
  }

  const getEntitlement = async () => createEntitlement(await queryPurchases());

  async function purchaseOffer(offer: StoreOffer): Promise<PurchaseResult> {
    const { status, purchase } = await rejectOnTimeout(
      NativeBilling.purchaseSubscription(PRODUCT_ID, offer.offerToken ?? null),
      SHEET_TIMEOUT_MS,
    );
    if (status === 'cancelled' || status === 'pending') return { status };

    // A query can lag behind a completed purchase, so it runs only for `alreadyOwned`.
    const purchases = purchase ? [purchase] : await queryPurchases();
    const entitlement = await createEntitlement(purchases);
    if (entitlement.active) return { status: 'purchased', entitlement };
    if (entitlement.pending) return { status: 'pending' };
    throw new Error(`A purchase with status ${status} granted no entitlement.`);
  }

  return {
    getEntitlement,

    async getOffer() {
      const { baseOffer, trial } = await queryOffers();
      return {
        displayPrice: baseOffer.displayPrice,
        trialDayCount: trial?.dayCount ?? null,
      };
    },

    async startTrial() {
      const { trial } = await queryOffers();
      // Falling back to the base offer would charge a user who expects a free period.
      if (!trial) throw new Error('The account has no trial offer.');
      // Written first, so that it survives a process kill while the store sheet is open.
      const trialEndsAtMs =
        clock.getNow().getTime() + trial.dayCount * millisecondsInDay;
      await storage.setMany({ [TRIAL_END_KEY]: String(trialEndsAtMs) });
      return purchaseOffer(trial.offer);
    },

    async purchaseMonthly() {
      const { baseOffer } = await queryOffers();
      await storage.removeMany([TRIAL_END_KEY]);
      return purchaseOffer(baseOffer);
    },

    async restore() {
      await rejectOnTimeout(NativeBilling.syncPurchases(), SHEET_TIMEOUT_MS);
      return getEntitlement();
    },

    openSubscriptionManagement: () =>
      rejectOnTimeout(
        NativeBilling.openSubscriptionManagement(PRODUCT_ID),
        SHEET_TIMEOUT_MS,
      ),

    subscribeToChanges(listener) {
      const subscription = NativeBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
