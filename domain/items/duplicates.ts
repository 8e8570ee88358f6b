import { RuleError } from '../RuleError';
import { getNormalizedName, type Item, type ItemInput } from './item';
import { getBarcodes } from './packs';

/** The existing `item` that already has the name, or a barcode, in `field`. */
export type Duplicate = { field: 'barcode' | 'name'; item: Item };

/** The names and barcodes of active items, each of which belongs to one item. */
class UniquenessIndex {
  private readonly itemsByName = new Map<string, Item>();
  private readonly itemsByBarcode = new Map<string, Item>();

  constructor(items: readonly Item[]) {
    for (const item of items) if (!item.archived) this.addItem(item);
  }

  addItem(item: Item): void {
    this.itemsByName.set(getNormalizedName(item.name), item);
    if (item.barcode === null && item.otherPacks.length === 0) return;
    for (const code of getBarcodes(item)) this.itemsByBarcode.set(code, item);
  }

  /** A barcode identifies a product more surely than a name, so it is reported first. */
  findDuplicate(input: ItemInput): Duplicate | null {
    for (const barcode of getBarcodes(input)) {
      const item = this.itemsByBarcode.get(barcode);
      if (item) return { field: 'barcode', item };
    }
    const item = this.itemsByName.get(getNormalizedName(input.name));
    return item ? { field: 'name', item } : null;
  }
}

export function findDuplicate(otherItems: readonly Item[], input: ItemInput) {
  return new UniquenessIndex(otherItems).findDuplicate(input);
}

/** Throws when an item in `newItems` shares its name or a barcode with another active item. */
export function assertUnique(
  otherItems: readonly Item[],
  newItems: readonly Item[],
): void {
  const index = new UniquenessIndex(otherItems);
  for (const newItem of newItems) {
    const duplicate = index.findDuplicate(newItem);
    if (duplicate) {
      const { field, item } = duplicate;
      throw new RuleError(
        field === 'name' ? 'duplicateName' : 'duplicateBarcode',
        `${field} of item "${newItem.name}" belongs to item ${item.id}`,
        item.name,
      );
    }
    index.addItem(newItem);
  }
}
