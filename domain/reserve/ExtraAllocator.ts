import { fromHundredths, toHundredths } from '../common/decimal';
import { getReserveGoal, isBoughtLast } from './goal';
import type { Household } from '../household/household';
import { compareByName, hasPrice, type Item } from '../items/item';
import { MinimumTree } from '../common/MinimumTree';

/** An item below its goal. Amounts are in hundredths. */
type Candidate = {
  readonly item: Item;
  readonly price: number;
  readonly packSize: number;
  readonly goal: number;
  reserve: number;
  /** True while an item that is bought last waits for the others. */
  isDeferred: boolean;
};

export type PackCounts = Map<Candidate, number>;

export type WeekAllocation = {
  /** Includes `savingsPack`. */
  packCounts: PackCounts;
  unspentBudget: number;
  /** The pack bought from the saved budget, if any. */
  savingsPack: Candidate | null;
};

/** After this many single packs for each affordable candidate, a bulk step costs less than continuing. */
const BULK_STEP_INTERVAL = 16;
const BISECTION_COUNT = 50;

function getCandidateCoverage(candidate: Candidate): number {
  const { reserve, goal, isDeferred } = candidate;
  return reserve < goal && !isDeferred ? reserve / goal : Infinity;
}

/** Returns the unrounded packs that bring `candidate` up to `coverage`. */
function countPacksToCoverage(candidate: Candidate, coverage: number): number {
  const { goal, reserve, packSize, isDeferred } = candidate;
  return isDeferred ? 0 : Math.max(0, (coverage * goal - reserve) / packSize);
}

/** Returns the highest coverage that `amount` buys for all of `candidates`. */
function findAffordableCoverage(candidates: Candidate[], amount: number) {
  let low = 0;
  let high = 1;
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const middle = (low + high) / 2;
    let cost = 0;
    for (const candidate of candidates) {
      const packCount = Math.ceil(countPacksToCoverage(candidate, middle));
      cost += packCount * candidate.price;
    }
    if (cost <= amount) low = middle;
    else high = middle;
  }
  return low;
}

/**
 * Spends extra budgets on the items furthest from their goals, and remembers
 * what it bought. The list builder runs it for one week and the forecast for
 * many, so both follow the same rule.
 *
 * Candidates are sorted by price, then name. The packs that fit an amount are
 * therefore a prefix, and the lowest index wins a tie in coverage.
 */
export class ExtraAllocator {
  private readonly candidates: Candidate[] = [];
  private readonly coverages: MinimumTree;
  /** Candidates from this index on cost more than the whole weekly budget. */
  private readonly savingsStartIndex: number;

  constructor(items: readonly Item[], household: Household) {
    for (const item of items) {
      if (item.archived || !hasPrice(item)) continue;
      const goal = toHundredths(getReserveGoal(item, household));
      const reserve = toHundredths(item.reserveQty);
      if (reserve >= goal) continue;
      const price = toHundredths(item.packPrice);
      const packSize = toHundredths(item.packSize);
      this.candidates.push({
        item,
        price,
        packSize,
        goal,
        reserve,
        isDeferred: isBoughtLast(item),
      });
    }
    this.candidates.sort(
      (left, right) =>
        left.price - right.price || compareByName(left.item, right.item),
    );
    this.coverages = new MinimumTree(this.candidates.map(getCandidateCoverage));
    this.releaseDeferredCandidates();
    const weeklyBudget = toHundredths(household.weeklyExtraBudget);
    // Every pack exceeds a zero budget, which can never save for one.
    this.savingsStartIndex =
      weeklyBudget > 0
        ? this.countAffordable(weeklyBudget)
        : this.candidates.length;
  }

  isFinished(): boolean {
    return this.coverages.findLowestIndex(0, this.candidates.length) < 0;
  }

  /** Returns the lowest-coverage item whose pack costs more than the weekly budget. */
  getSavingsTarget(): Item | null {
    return this.candidates[this.findSavingsIndex()]?.item ?? null;
  }

  allocateWeek(budget: number, savedBudget: number): WeekAllocation {
    const packCounts: PackCounts = new Map();
    const savingsIndex = this.findSavingsIndex();
    const target = this.candidates[savingsIndex];
    const savingsPack =
      target && target.price <= toHundredths(savedBudget) ? target : null;
    if (savingsPack) this.buyPacks(savingsIndex, 1, packCounts);

    let remaining = toHundredths(budget);
    let endIndex = this.countAffordable(remaining);
    let singlePackCount = 0;
    for (;;) {
      const index = this.coverages.findLowestIndex(0, endIndex);
      if (index < 0) break;
      remaining -= this.buyPacks(index, 1, packCounts);
      if (++singlePackCount >= BULK_STEP_INTERVAL * endIndex) {
        remaining -= this.buyInBulk(endIndex, remaining, packCounts);
        singlePackCount = 0;
      }
      const highestPrice = this.candidates[endIndex - 1]?.price ?? 0;
      if (highestPrice > remaining) endIndex = this.countAffordable(remaining);
    }
    const unspentBudget = fromHundredths(remaining);
    return { packCounts, unspentBudget, savingsPack };
  }

  /** Has no effect until every other candidate is at its goal. */
  private releaseDeferredCandidates() {
    if (!this.isFinished()) return;
    this.candidates.forEach((candidate, index) => {
      if (!candidate.isDeferred) return;
      candidate.isDeferred = false;
      this.coverages.setValue(index, getCandidateCoverage(candidate));
    });
  }

  private findSavingsIndex(): number {
    return this.coverages.findLowestIndex(
      this.savingsStartIndex,
      this.candidates.length,
    );
  }

  /** Adds packs of the candidate at `index` to its reserve and to `packCounts`. Returns their cost. */
  private buyPacks(index: number, packCount: number, packCounts: PackCounts) {
    const candidate = this.candidates[index];
    if (!candidate || packCount === 0) return 0;
    candidate.reserve += packCount * candidate.packSize;
    this.coverages.setValue(index, getCandidateCoverage(candidate));
    packCounts.set(candidate, (packCounts.get(candidate) ?? 0) + packCount);
    if (candidate.reserve >= candidate.goal) this.releaseDeferredCandidates();
    return packCount * candidate.price;
  }

  /**
   * Bounds the time for tiny, cheap packs, of which a budget can buy a billion.
   * The one-pack rule would buy every pack below the affordable coverage in any
   * case. Rounding down leaves the ties at that coverage to it. Returns the cost.
   */
  private buyInBulk(endIndex: number, amount: number, packCounts: PackCounts) {
    const candidates = this.candidates.slice(0, endIndex);
    const coverage = findAffordableCoverage(candidates, amount);
    return candidates.reduce((cost, candidate, index) => {
      const packCount = Math.floor(countPacksToCoverage(candidate, coverage));
      return cost + this.buyPacks(index, packCount, packCounts);
    }, 0);
  }

  /** Binary search for the number of candidates that cost at most `amount`. */
  private countAffordable(amount: number): number {
    let low = 0;
    let high = this.candidates.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const price = this.candidates[middle]?.price ?? Infinity;
      if (price <= amount) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
