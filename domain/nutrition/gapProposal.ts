import {
  addNutrients,
  getFatShare,
  getProteinShare,
  MIN_FAT_SHARE,
  MIN_PROTEIN_SHARE,
  NO_NUTRIENTS,
  type Nutrients,
} from './nutrients';

export type GapFood = {
  perPack: Nutrients;
  /** The food's relative part of the added energy. With 0, it is added only for protein or fat. */
  mixWeight: number;
};

export type GapProposal = {
  /** In the order of the foods. */
  packCounts: number[];
  /** The plan with those packs. */
  total: Nutrients;
};

/** A food with less than this multiple of a minimum share would take over the proposal before it reached that share. */
const MIN_SOURCE_FACTOR = 2;

const BALANCE_RULES = [
  { getShare: getFatShare, minShare: MIN_FAT_SHARE },
  { getShare: getProteinShare, minShare: MIN_PROTEIN_SHARE },
];

/** Returns the nutrients in 1 kcal of the weighted mix. */
function getMixNutrients(foods: readonly GapFood[]): Nutrients {
  const totalWeight = foods.reduce((sum, food) => sum + food.mixWeight, 0);
  return foods.reduce(
    (mix, { perPack, mixWeight }) =>
      addNutrients(mix, perPack, mixWeight / totalWeight / perPack.kcal),
    NO_NUTRIENTS,
  );
}

function findBest<T>(values: readonly T[], getScore: (value: T) => number) {
  return values.reduce<T | undefined>(
    (best, value) =>
      best === undefined || getScore(value) > getScore(best) ? value : best,
    undefined,
  );
}

/**
 * Adds whole packs to `plan` until it holds `targetKcal`. A pack is of the
 * richest source of fat or protein while the finished total would lack one, and
 * otherwise of the food that is furthest behind its part of the mix.
 */
export function proposePacks(
  plan: Nutrients,
  targetKcal: number,
  gapFoods: readonly GapFood[],
): GapProposal {
  const foods = gapFoods.map(food => ({ ...food, packCount: 0 }));
  const usableFoods = foods.filter(food => food.perPack.kcal > 0);
  const mixFoods = usableFoods.filter(food => food.mixWeight > 0);
  const mix = getMixNutrients(mixFoods);
  const rules = BALANCE_RULES.flatMap(({ getShare, minShare }) => {
    const source = findBest(usableFoods, food => getShare(food.perPack));
    return source && getShare(source.perPack) >= MIN_SOURCE_FACTOR * minShare
      ? { getShare, minShare, source }
      : [];
  });

  function selectFood(total: Nutrients) {
    const missingKcal = Math.max(0, targetKcal - total.kcal);
    const finishedTotal = addNutrients(total, mix, missingKcal);
    const unmetRule = rules.find(
      ({ getShare, minShare }) => getShare(finishedTotal) < minShare,
    );
    if (unmetRule || missingKcal === 0) return unmetRule?.source;
    return findBest(
      mixFoods,
      food => (-(food.packCount + 0.5) * food.perPack.kcal) / food.mixWeight,
    );
  }

  let total = plan;
  let food = plan.kcal < targetKcal ? selectFood(total) : undefined;
  for (; food; food = selectFood(total)) {
    food.packCount++;
    total = addNutrients(total, food.perPack);
  }
  return { packCounts: foods.map(({ packCount }) => packCount), total };
}
