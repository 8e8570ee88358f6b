import type { ItemInput } from './item';
import { MAX_NAME_LENGTH } from '../limits';
import type { LabelledNutrients } from '../nutrition/calorieLabel';
import { getLabelMeasure } from '../nutrition/labelEntry';
import { parsePackQuantity } from '../units/packQuantity';
import { findProductClass } from './productCategories';

/** What the product database knows about a barcode. An unknown field is an empty string. */
export type ProductLookup = {
  barcode: string;
  name: string;
  /** The net quantity as printed on the label, such as "3 x 150 g". */
  quantityText: string;
  /** An Open Food Facts category tag without its language prefix, such as "cereals". */
  category: string;
  /** Per 100 g, or 100 ml of a liquid, as sold. Absent when the record has no energy. */
  nutrients?: LabelledNutrients;
};

/** Cuts at a word boundary where there is one, and never inside a surrogate pair. */
function truncateName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  const spaceIndex = name.lastIndexOf(' ', MAX_NAME_LENGTH);
  const endIndex = spaceIndex > 0 ? spaceIndex : MAX_NAME_LENGTH;
  return name.slice(0, endIndex).replace(/[\ud800-\udbff]$/, '');
}

/** Returns the editor fields that `product` determines. The other keys are absent. */
export function createItemPrefill(product: ProductLookup): Partial<ItemInput> {
  const name = truncateName(product.name.replace(/\s+/g, ' ').trim());
  const pack = parsePackQuantity(product.quantityText);
  const calorieLabel = product.nutrients && {
    ...product.nutrients,
    source: 'barcode' as const,
    quantity: 100,
    unit: getLabelMeasure(pack?.unit ?? 'g') ?? 'g',
  };
  return {
    barcode: product.barcode,
    ...(name !== '' && { name }),
    ...findProductClass(product.category),
    ...pack,
    ...(calorieLabel && { calorieLabel }),
  };
}
