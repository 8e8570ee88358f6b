import type { Entitlement } from '../../domain/access/entitlement';

export type SubscriptionOffer = {
  /** The monthly price as the store formats it, such as "2,99 €". */
  displayPrice: string;
  /** The length of the free trial, or null when this account is not offered one. */
  trialDayCount: number | null;
};

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each method rejects when the store is unreachable or refuses the request. */
export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  getOffer(): Promise<SubscriptionOffer>;
  startTrial(): Promise<PurchaseResult>;
  purchaseMonthly(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Calls `listener` when the store reports a change, such as an approved purchase. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
}
