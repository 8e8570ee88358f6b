import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import type { Entitlement } from '../domain/access/entitlement';
import type {
  BillingService,
  PurchaseResult,
  SubscriptionOffer,
} from '../services/billing/BillingService';
import type { Clock } from '../services/clock/Clock';

export type FakeSubscription = 'none' | 'trial' | 'active' | 'lapsed';

/** `slow` and `unreachable` affect every store request; the last three affect purchases only. */
export type FakeBillingBehavior =
  'normal' | 'slow' | 'unreachable' | 'refused' | 'cancelled' | 'pending';

const TRIAL_DAY_COUNT = 7;
export const SLOW_RESPONSE_MS = 5000;

/** An in-memory store account. A trial lapses by `clock`; an active subscription keeps renewing. */
export class FakeBilling implements BillingService {
  behavior: FakeBillingBehavior = 'normal';
  isTrialEligible = true;
  displayPrice = '$2.99';
  managementOpenCount = 0;

  private readonly clock: Clock;
  private readonly listeners = new Set<() => void>();
  protected assignedSubscription: FakeSubscription = 'none';
  protected assignedAt: Date;
  private pendingSubscription: FakeSubscription | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
    this.assignedAt = clock.getNow();
  }

  get subscription(): FakeSubscription {
    const hasTrialEnded =
      this.assignedSubscription === 'trial' &&
      this.clock.getNow() >= this.getTrialEnd();
    return hasTrialEnded ? 'lapsed' : this.assignedSubscription;
  }

  /** Any value but `none` uses up the trial. Subscribers are notified only by `notifySubscribers`. */
  set subscription(subscription: FakeSubscription) {
    this.assignedSubscription = subscription;
    this.assignedAt = this.clock.getNow();
    this.isTrialEligible = subscription === 'none';
  }

  async getEntitlement() {
    await this.simulateRequest();
    return this.createEntitlement();
  }

  async getOffer(): Promise<SubscriptionOffer> {
    await this.simulateRequest();
    return {
      displayPrice: this.displayPrice,
      trialDayCount: this.isTrialEligible ? TRIAL_DAY_COUNT : null,
    };
  }

  startTrial() {
    return this.purchaseSubscription(this.isTrialEligible ? 'trial' : 'active');
  }

  purchaseMonthly() {
    return this.purchaseSubscription('active');
  }

  restore() {
    return this.getEntitlement();
  }

  async openSubscriptionManagement() {
    await this.simulateRequest();
    this.managementOpenCount += 1;
  }

  subscribeToChanges(listener: () => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  notifySubscribers() {
    this.listeners.forEach(listener => listener());
  }

  /** Has no effect when no purchase is pending. */
  approvePendingPurchase() {
    if (this.pendingSubscription === null) return;
    this.subscription = this.pendingSubscription;
    this.pendingSubscription = null;
    this.notifySubscribers();
  }

  protected async purchaseSubscription(
    subscription: FakeSubscription,
  ): Promise<PurchaseResult> {
    await this.simulateRequest();
    switch (this.behavior) {
      case 'refused':
        throw new Error('Simulated purchase refusal');
      case 'cancelled':
        return { status: 'cancelled' };
      case 'pending':
        this.pendingSubscription = subscription;
        return { status: 'pending' };
      default:
        this.subscription = subscription;
        return { status: 'purchased', entitlement: this.createEntitlement() };
    }
  }

  private async simulateRequest() {
    if (this.behavior === 'unreachable') {
      throw new Error('Simulated store connection failure');
    }
    if (this.behavior === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  private getTrialEnd() {
    return addDays(this.assignedAt, TRIAL_DAY_COUNT);
  }

  private getExpiry(): Date | null {
    switch (this.subscription) {
      case 'none':
        return null;
      case 'trial':
        return this.getTrialEnd();
      case 'active':
        return addMonths(this.clock.getNow(), 1);
      case 'lapsed':
        return this.assignedSubscription === 'trial'
          ? this.getTrialEnd()
          : this.assignedAt;
    }
  }

  private createEntitlement(): Entitlement {
    const { subscription } = this;
    return {
      active: subscription === 'trial' || subscription === 'active',
      trial: subscription === 'trial',
      expiresAt: this.getExpiry()?.toISOString() ?? null,
      checkedAt: this.clock.getNow().toISOString(),
      ...(subscription === 'trial' && {
        trialEndsAt: this.getTrialEnd().toISOString(),
      }),
    };
  }
}
