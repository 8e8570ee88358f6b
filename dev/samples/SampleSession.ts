import type { HouseholdInput } from '../../domain/household/household';
import type { StorageService } from '../../services/storage/StorageService';
import { type AppStore, createAppStore } from '../../store/createAppStore';
import { selectRecords } from '../../store/selectors/records';
import { FakeBilling } from '../FakeBilling';
import { FakeClock } from '../standIns/FakeClock';
import { FakeFiles } from '../standIns/FakeFiles';

/** Drives the real store without a screen, to fill storage for a sample, a test or a benchmark. */
export class SampleSession {
  readonly clock: FakeClock;
  readonly billing: FakeBilling;
  readonly files = new FakeFiles();
  readonly storage: StorageService;
  readonly store: AppStore;

  constructor(storage: StorageService, now: Date) {
    this.storage = storage;
    this.clock = new FakeClock(now);
    this.billing = new FakeBilling(this.clock);
    this.billing.subscription = 'active';
    this.store = createAppStore(this);
  }

  get actions() {
    return this.store.actions;
  }

  get records() {
    return selectRecords(this.store.getState());
  }

  getItem(name: string) {
    const item = this.records.items.find(other => other.name === name);
    if (!item) throw new Error(`no item has name "${name}"`);
    return item;
  }

  async launch() {
    await this.actions.loadRecords();
    await this.actions.refreshEntitlement();
  }

  async setUp(household: HouseholdInput) {
    await this.launch();
    await this.actions.setUpHousehold(household);
  }

  async advanceDays(dayCount: number) {
    this.clock.advanceDays(dayCount);
    await this.actions.refreshEntitlement();
    this.actions.refreshTime();
  }

  /** Buys everything on the week's list, without putting it away. */
  async buyList() {
    if (!this.records.openList) await this.actions.generateList();
    await this.actions.setAllLinesChecked(true);
    await this.actions.confirmList(this.records.openList?.id ?? '');
  }

  closeWeek() {
    const expectedCloseCount = this.records.weekCloses.count;
    return this.actions.closeWeeks({ expectedCloseCount });
  }

  /** Each week: shops, accepts the swaps, closes the week and advances the clock. */
  async simulateWeeks(weekCount: number) {
    for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
      await this.buyList();
      await this.actions.putAway();
      await this.closeWeek();
      await this.advanceDays(7);
    }
  }
}
