import { fromHundredths, toHundredths } from './decimal';
import { getReserveGoal } from './goal';
import type { Household } from './household';
import { compareByName, hasPrice, type Item } from './item';
import { MinimumTree } from './MinimumTree';

/** An item below its goal. Amounts are in hundredths. */
export type Candidate = {
  readonly item: Item;
  readonly price: number;
  readonly packSize: number;
  readonly goal: number;
  reserve: number;
};

export type WeekAllocation = {
  /** One element for each pack bought from the week's budget, in the order chosen. */
  packs: Candidate[];
  unspentBudget: number;
  /** The pack bought from the saved budget, if any. */
  savingsPack: Candidate | null;
};

function getCandidateCoverage({ reserve, goal }: Candidate): number {
  return reserve < goal ? reserve / goal : Infinity;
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
      this.candidates.push({ item, price, packSize, goal, reserve });
    }
    this.candidates.sort(
      (left, right) =>
        left.price - right.price || compareByName(left.item, right.item),
    );
    this.coverages = new MinimumTree(this.candidates.map(getCandidateCoverage));
    this.savingsStartIndex = this.countAffordable(
      toHundredths(household.weeklyExtraBudget),
    );
  }

  isFinished(): boolean {
    return this.coverages.findLowestIndex(0, this.candidates.length) < 0;
  }

  /** Returns the lowest-coverage item whose pack costs more than the weekly budget. */
  getSavingsTarget(): Item | null {
    return this.candidates[this.findSavingsIndex()]?.item ?? null;
  }

  allocateWeek(budget: number, savedBudget: number): WeekAllocation {
    const savingsPack = this.buyPack(
      this.findSavingsIndex(),
      toHundredths(savedBudget),
    );

    const packs: Candidate[] = [];
    let remaining = toHundredths(budget);
    let endIndex = this.countAffordable(remaining);
    for (;;) {
      const index = this.coverages.findLowestIndex(0, endIndex);
      const pack = this.buyPack(index, remaining);
      if (!pack) break;
      packs.push(pack);
      remaining -= pack.price;
      const highestPrice = this.candidates[endIndex - 1]?.price ?? 0;
      if (highestPrice > remaining) endIndex = this.countAffordable(remaining);
    }
    return { packs, unspentBudget: fromHundredths(remaining), savingsPack };
  }

  private findSavingsIndex(): number {
    return this.coverages.findLowestIndex(
      this.savingsStartIndex,
      this.candidates.length,
    );
  }

  /** Adds one pack of the candidate at `index`, unless there is none or it costs more than `amount`. */
  private buyPack(index: number, amount: number): Candidate | null {
    const candidate = this.candidates[index];
    if (!candidate || candidate.price > amount) return null;
    candidate.reserve += candidate.packSize;
    this.coverages.setValue(index, getCandidateCoverage(candidate));
    return candidate;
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
