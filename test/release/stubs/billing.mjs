import { NativeError } from '../host/NativeError.mjs';
import { addListener } from './eventEmitter.mjs';

const DAY_MS = 86_400_000;
const TRIAL_MS = 7 * DAY_MS;
const PERIOD_MS = 30 * DAY_MS;
const DISPLAY_PRICE = '$2.99';

/** The app's NativeBilling module over one store account: StoreKit 2 on iOS, Play Billing on Android. */
export class BillingStub {
  /** The result of the store's sheet: `completed`, `pending`, `cancelled` or `failed`. */
  purchaseOutcome = 'completed';
  isReachable = true;
  #subscription = null;
  #pendingPurchase = null;
  #listeners = new Set();
  #device;

  constructor(device) {
    this.#device = device;
  }

  /** Gives the account a renewing subscription, without an event. */
  startSubscription({ isTrial = false } = {}) {
    const periodEndsAtMs =
      this.#device.clock.getTime() + (isTrial ? TRIAL_MS : PERIOD_MS);
    this.#subscription = { isTrial, periodEndsAtMs, willAutoRenew: true };
  }

  /** Access continues until the end of the current period. */
  cancelRenewal() {
    this.#applyRenewals();
    this.#subscription.willAutoRenew = false;
  }

  async approvePendingPurchase() {
    this.startSubscription(this.#pendingPurchase);
    this.#pendingPurchase = null;
    for (const listener of this.#listeners) {
      this.#device.runtime.scheduleTask(listener);
    }
    await this.#device.settle();
  }

  install(runtime) {
    this.#listeners.clear();
    runtime.registerModule('NativeBilling', {
      getOffers: async () => {
        this.#requireStore();
        return this.#listOffers();
      },
      getPurchases: async () => {
        // StoreKit answers from its cache.
        if (!this.#device.isIos) this.#requireStore();
        return this.#listPurchases();
      },
      purchaseSubscription: async (_productId, offerToken) =>
        this.#purchaseOffer(offerToken),
      syncPurchases: async () => {
        if (this.#device.isIos) this.#requireStore();
      },
      openSubscriptionManagement: async () => {},
      onPurchasesChanged: listener => addListener(this.#listeners, listener),
    });
  }

  #createError(message) {
    const code = this.#device.isIos ? 'E_NATIVE_MODULE' : 'EUNSPECIFIED';
    return new NativeError(code, message);
  }

  #requireStore() {
    if (this.isReachable) return;
    throw this.#createError('The store is unreachable.');
  }

  #applyRenewals() {
    const subscription = this.#subscription;
    const nowMs = this.#device.clock.getTime();
    while (
      subscription?.willAutoRenew &&
      subscription.periodEndsAtMs <= nowMs
    ) {
      subscription.periodEndsAtMs += PERIOD_MS;
      subscription.isTrial = false;
    }
  }

  #listOffers() {
    const offer = { displayPrice: DISPLAY_PRICE };
    const trialOffer = { ...offer, trialPeriod: 'P1W' };
    const isEligible = this.#subscription === null;
    if (this.#device.isIos) return [isEligible ? trialOffer : offer];
    const basePlan = { ...offer, offerToken: 'base' };
    return isEligible
      ? [{ ...trialOffer, offerId: 'trial', offerToken: 'trial' }, basePlan]
      : [basePlan];
  }

  #listPurchases() {
    if (this.isReachable) this.#applyRenewals();
    return this.#device.isIos
      ? this.#listAppStorePurchases()
      : this.#listPlayPurchases();
  }

  /** StoreKit lists an expired subscription, and nothing for Ask to Buy. */
  #listAppStorePurchases() {
    if (!this.#subscription) return [];
    const { isTrial, periodEndsAtMs, willAutoRenew } = this.#subscription;
    const purchase = {
      state: this.#isCurrent() ? 'current' : 'expired',
      periodEndsAtMs,
      isIntroductoryOffer: isTrial,
    };
    const renewalInfo = { willAutoRenew, isInBillingRetry: false };
    return [this.isReachable ? { ...purchase, ...renewalInfo } : purchase];
  }

  /** Play lists a pending purchase, and neither dates nor expired subscriptions. */
  #listPlayPurchases() {
    if (this.#pendingPurchase) {
      return [{ state: 'pending', willAutoRenew: true }];
    }
    if (!this.#isCurrent()) return [];
    const { willAutoRenew } = this.#subscription;
    return [{ state: 'current', willAutoRenew }];
  }

  #isCurrent() {
    return this.#device.clock.getTime() < this.#subscription?.periodEndsAtMs;
  }

  #purchaseOffer(offerToken) {
    this.#requireStore();
    const isTrial = this.#device.isIos
      ? this.#subscription === null
      : offerToken === 'trial';
    const status = this.purchaseOutcome;
    if (status === 'failed') {
      throw this.#createError('The payment was declined.');
    }
    if (status === 'pending') this.#pendingPurchase = { isTrial };
    if (status !== 'completed') return { status };
    this.startSubscription({ isTrial });
    return { status, purchase: this.#listPurchases()[0] };
  }
}
