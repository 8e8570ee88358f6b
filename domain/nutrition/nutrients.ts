export type Nutrients = {
  kcal: number;
  proteinGrams: number;
  fatGrams: number;
};

export const NO_NUTRIENTS: Nutrients = {
  kcal: 0,
  proteinGrams: 0,
  fatGrams: 0,
};

const KCAL_PER_PROTEIN_GRAM = 4;
const KCAL_PER_FAT_GRAM = 9;

/** The least shares of energy in a balanced ration. */
export const MIN_PROTEIN_SHARE = 0.1;
export const MIN_FAT_SHARE = 0.17;

export function scaleNutrients(nutrients: Nutrients, factor: number) {
  return addNutrients(NO_NUTRIENTS, nutrients, factor);
}

/** Returns `total` + `factor` × `nutrients`. */
export function addNutrients(
  total: Nutrients,
  nutrients: Nutrients,
  factor = 1,
): Nutrients {
  return {
    kcal: total.kcal + factor * nutrients.kcal,
    proteinGrams: total.proteinGrams + factor * nutrients.proteinGrams,
    fatGrams: total.fatGrams + factor * nutrients.fatGrams,
  };
}

/** Returns the share of energy from protein, from 0 to 1. */
export function getProteinShare({ kcal, proteinGrams }: Nutrients): number {
  return kcal > 0 ? (proteinGrams * KCAL_PER_PROTEIN_GRAM) / kcal : 0;
}

/** Returns the share of energy from fat, from 0 to 1. */
export function getFatShare({ kcal, fatGrams }: Nutrients): number {
  return kcal > 0 ? Math.min(1, (fatGrams * KCAL_PER_FAT_GRAM) / kcal) : 0;
}
