import type { Item } from '../item';
import { MAX_ACTIVE_ITEM_COUNT } from '../limits';
import { normalizeText } from '../text';
import type { SpreadsheetRow, UnreadableRow } from './types';

/** The rows that describe one item. `item` is undefined for a new one. */
export type RowGroup = { name: string; item?: Item; rows: SpreadsheetRow[] };

function addToIndex(
  index: Map<string, Set<RowGroup>>,
  key: string | null | undefined,
  group: RowGroup,
) {
  if (key) index.set(key, (index.get(key) ?? new Set<RowGroup>()).add(group));
}

/** Returns the groups that match both keys, or else those that match either. */
function findCandidates(
  nameMatches: ReadonlySet<RowGroup> = new Set(),
  barcodeMatches: ReadonlySet<RowGroup> = new Set(),
): RowGroup[] {
  const fullMatches = [...barcodeMatches].filter(group =>
    nameMatches.has(group),
  );
  return fullMatches.length > 0
    ? fullMatches
    : [...barcodeMatches, ...nameMatches];
}

/** Groups rows by normalised name or barcode, and links each group to its active item. */
export function groupRows(
  rows: readonly SpreadsheetRow[],
  items: readonly Item[],
) {
  const groups: RowGroup[] = items
    .filter(item => !item.archived)
    .map(item => ({ name: item.name, item, rows: [] }));
  const groupsByName = new Map<string, Set<RowGroup>>();
  const groupsByBarcode = new Map<string, Set<RowGroup>>();
  for (const group of groups) {
    addToIndex(groupsByName, normalizeText(group.name), group);
    addToIndex(groupsByBarcode, group.item?.barcode, group);
  }

  const rejectedRows: UnreadableRow[] = [];
  for (const row of rows) {
    const { lineNumber, text, name, details } = row;
    const normalizedName = normalizeText(name);
    const candidates = findCandidates(
      groupsByName.get(normalizedName),
      groupsByBarcode.get(details.barcode ?? ''),
    );
    const isNew = candidates.length === 0;
    const exceedsLimit = isNew && groups.length >= MAX_ACTIVE_ITEM_COUNT;
    if (exceedsLimit || candidates.length > 1) {
      const code = exceedsLimit ? 'item-limit' : 'ambiguous-item';
      rejectedRows.push({ lineNumber, text, code, field: 'name', value: name });
      continue;
    }
    const group = candidates[0] ?? { name, rows: [] };
    if (isNew) groups.push(group);
    group.rows.push(row);
    addToIndex(groupsByName, normalizedName, group);
    addToIndex(groupsByBarcode, details.barcode, group);
  }
  return {
    groups: groups.filter(group => group.rows.length > 0),
    rejectedRows,
  };
}
