import type { Clock } from '../services/clock/Clock';
import type { StorageService } from '../services/storage/StorageService';
import { FakeBilling, type FakeSubscription } from './FakeBilling';

const ACCOUNT_KEY = 'dev/billingAccount';

/** Remembers the subscription across launches, as a store account does. */
export class PersistentFakeBilling extends FakeBilling {
  private readonly storage: StorageService;
  private readonly loading: Promise<void>;

  constructor(clock: Clock, storage: StorageService) {
    super(clock);
    this.storage = storage;
    this.loading = this.loadAccount();
  }

  override async getEntitlement() {
    await this.loading;
    return super.getEntitlement();
  }

  async assignSubscription(subscription: FakeSubscription) {
    await this.loading;
    this.subscription = subscription;
    await this.saveAccount();
    this.notifySubscribers();
  }

  override approvePendingPurchase() {
    super.approvePendingPurchase();
    void this.saveAccount();
  }

  protected override async purchaseSubscription(
    subscription: FakeSubscription,
  ) {
    const result = await super.purchaseSubscription(subscription);
    await this.saveAccount();
    return result;
  }

  private async loadAccount() {
    const { [ACCOUNT_KEY]: text } = await this.storage.getMany([ACCOUNT_KEY]);
    if (!text) return;
    const { subscription, assignedAt } = JSON.parse(text);
    this.subscription = subscription;
    this.assignedAt = new Date(assignedAt);
  }

  private saveAccount() {
    const account = {
      subscription: this.assignedSubscription,
      assignedAt: this.assignedAt,
    };
    return this.storage.setMany({ [ACCOUNT_KEY]: JSON.stringify(account) });
  }
}
