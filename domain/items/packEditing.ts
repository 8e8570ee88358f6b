import { findSuggestionBySuffix } from '../catalog/suggestions';
import type { Item, ItemInput, Pack } from './item';
import { convertMeasurement, type Measurement } from './itemEditing';
import { findItemByName } from './itemOperations';
import { getPacks } from './packs';

type PackChanges = Pick<
  ItemInput,
  'barcode' | 'otherPacks' | 'packPrice' | 'packSize'
>;

/** A product that may join an existing item. `size` is null when it is unknown. */
export type Product = {
  barcode: string;
  price: number;
  size: Measurement | null;
};

/** Returns the size of `product` in the unit of `item`, or null when it is unknown or has no conversion. */
export function getProductSize({ size }: Product, item: ItemInput) {
  return size && convertMeasurement(size, item.unit);
}

/** Returns the changes that give `item` the pack. A pack of that size without a barcode takes it over. */
export function addPack(item: ItemInput, pack: Pack): PackChanges {
  const packs = getPacks(item);
  const vacantPack = packs.find(
    ({ size, barcode }) => size === pack.size && barcode === null,
  );
  const [usualPack = pack, ...otherPacks] = vacantPack
    ? packs.map(existing =>
        existing === vacantPack
          ? { ...pack, price: pack.price || existing.price }
          : existing,
      )
    : [...packs, pack];
  const { size: packSize, price: packPrice, barcode } = usualPack;
  return { packSize, packPrice, barcode, otherPacks };
}

/** Returns the item that a product called `name` is probably a brand of: Rice for "Tilda basmati rice". */
export function findItemForProduct(items: readonly Item[], name: string) {
  const sameName = findItemByName(items, name);
  if (sameName) return sameName;
  const suggestion =
    findSuggestionBySuffix(name, 'food') ??
    findSuggestionBySuffix(name, 'supply');
  if (!suggestion) return undefined;
  const relatedItems = items.filter(
    item =>
      !item.archived &&
      findSuggestionBySuffix(item.name, item.kind) === suggestion,
  );
  return relatedItems.find(item => !item.isLongTerm) ?? relatedItems[0];
}
