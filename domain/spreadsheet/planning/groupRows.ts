import type { Item } from '../../items/item';
import { MAX_ACTIVE_ITEM_COUNT } from '../../limits';
import { normalizeText } from '../../common/text';
import type { SpreadsheetRow, UnreadableRow } from '../types';

/** The rows that describe one item. `item` is undefined for a new one. */
export type RowGroup = { name: string; item?: Item; rows: SpreadsheetRow[] };

/** Groups rows by normalised name or barcode, and links each group to its active item. */
export function groupRows(
  rows: readonly SpreadsheetRow[],
  items: readonly Item[],
) {
  const groups: RowGroup[] = items
    .filter(item => !item.archived)
    .map(item => ({ name: item.name, item, rows: [] }));
  const groupsByName = new Map<string, RowGroup>();
  const groupsByBarcode = new Map<string, RowGroup>();
  for (const group of groups) {
    groupsByName.set(normalizeText(group.name), group);
    if (group.item?.barcode) groupsByBarcode.set(group.item.barcode, group);
  }

  const rejectedRows: UnreadableRow[] = [];
  for (const row of rows) {
    const { lineNumber, text, name, details } = row;
    const normalizedName = normalizeText(name);
    const nameMatch = groupsByName.get(normalizedName);
    const barcodeMatch = groupsByBarcode.get(details.barcode ?? '');
    const match = barcodeMatch ?? nameMatch;
    const isAmbiguous = nameMatch !== undefined && nameMatch !== match;
    const exceedsLimit = !match && groups.length >= MAX_ACTIVE_ITEM_COUNT;
    if (isAmbiguous || exceedsLimit) {
      const code = isAmbiguous ? 'ambiguous-item' : 'item-limit';
      rejectedRows.push({ lineNumber, text, code, field: 'name', value: name });
      continue;
    }
    const group = match ?? { name, rows: [] };
    if (!match) groups.push(group);
    group.rows.push(row);
    groupsByName.set(normalizedName, group);
    if (details.barcode) groupsByBarcode.set(details.barcode, group);
  }
  return {
    groups: groups.filter(group => group.rows.length > 0),
    rejectedRows,
  };
}
