import { PREPARED_FOODS, PROCESSED_FOODS, SNACKS } from './groceries';
import { FLAVOURINGS, INGREDIENTS, PRODUCE, STAPLES } from './ingredients';
import { SUPPLIES } from './supplies';

/**
 * Decides the head noun when a line names several products: the highest
 * precedence wins. Word order cannot decide, because receipts print both
 * "RICE VINEGAR" and "VINEGAR RICE".
 */
export const PRECEDENCE = {
  flavouring: 1,
  ingredient: 2,
  staple: 3,
  processed: 4,
  prepared: 5,
  snack: 6,
  supply: 7,
} as const;

export type ProductTable = {
  /**
   * One product a line, in lower case: `names | varieties | brands`. A slash
   * separates synonyms and a comma separates varieties or brands. A line whose
   * first name is already defined extends that product.
   */
  text: string;
  precedence: number;
  /** The products are fresh unless a name says canned, frozen or dried. */
  isProduce?: boolean;
};

export const PRODUCT_TABLES: readonly ProductTable[] = [
  { text: FLAVOURINGS, precedence: PRECEDENCE.flavouring },
  { text: PRODUCE, precedence: PRECEDENCE.ingredient, isProduce: true },
  { text: INGREDIENTS, precedence: PRECEDENCE.ingredient },
  { text: STAPLES, precedence: PRECEDENCE.staple },
  { text: PROCESSED_FOODS, precedence: PRECEDENCE.processed },
  { text: PREPARED_FOODS, precedence: PRECEDENCE.prepared },
  { text: SNACKS, precedence: PRECEDENCE.snack },
  { text: SUPPLIES, precedence: PRECEDENCE.supply },
];
