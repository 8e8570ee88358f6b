import { groupBy } from '../../common/sections';
import type { Item } from '../../items/item';
import { getBarcodes } from '../../items/packs';
import { MAX_NAME_LENGTH } from '../../limits';
import { indexItemsById } from '../../records';
import type { RowOrigin, SpreadsheetRow } from '../types';
import { getWord, listWords } from '../words/spreadsheetWords';
import { detachRow } from './detachRow';
import { getMatchKey } from './matchKey';
import type { PlanContext } from './PlanContext';

/** The rows that describe one item. `item` is undefined for a new one. */
export type RowGroup = { name: string; item?: Item; rows: SpreadsheetRow[] };

/** Turns an exported row that was copied and renamed into the row of another item. */
function detachCopies(rows: readonly SpreadsheetRow[]): SpreadsheetRow[] {
  const hasExportedName = ({ name, origin }: SpreadsheetRow) =>
    name === origin?.exported.name;
  const rowsByReference = groupBy(rows, row => row.origin?.reference);
  const originalNames = new Map<string | undefined, string | undefined>();
  for (const [reference, copies] of rowsByReference) {
    originalNames.set(
      reference,
      (copies.find(hasExportedName) ?? copies[0])?.name,
    );
  }
  return rows.map(row => {
    const { origin, details } = row;
    if (!origin || row.name === originalNames.get(origin.reference)) return row;
    const isCopiedBarcode = details.barcode === origin.exported.details.barcode;
    const barcode = isCopiedBarcode ? undefined : details.barcode;
    return detachRow({ ...row, details: { ...details, barcode } });
  });
}

function findNamesWithVarieties(rows: readonly SpreadsheetRow[]) {
  const names = new Set<string>();
  if (!rows.some(row => row.variety)) return names;
  for (const [name, sameName] of groupBy(rows, row => getMatchKey(row.name))) {
    const varieties = sameName.map(row => getMatchKey(row.variety ?? ''));
    if (new Set(varieties).size > 1) names.add(name);
  }
  return names;
}

/** Shortens `name` rather than `variety`, which tells the items apart. */
function qualifyName(name: string, variety: string): string {
  const suffix = ` (${variety.slice(0, MAX_NAME_LENGTH / 2)})`;
  return name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** Groups rows by their exported id, barcode or name, and links each group to its active item. */
export function groupRows(
  sheetRows: readonly SpreadsheetRow[],
  items: readonly Item[],
  { issues, language }: PlanContext,
): RowGroup[] {
  const groups: RowGroup[] = [];
  const groupsById = new Map<string, RowGroup>();
  const groupsByName = new Map<string, RowGroup>();
  const groupsByBarcode = new Map<string | null | undefined, RowGroup>();
  for (const item of items) {
    if (item.archived) continue;
    const group = { name: item.name, item, rows: [] };
    groups.push(group);
    groupsById.set(item.id, group);
    groupsByName.set(getMatchKey(item.name), group);
    for (const code of getBarcodes(item)) groupsByBarcode.set(code, group);
  }

  function addRow(group: RowGroup, row: SpreadsheetRow, name: string) {
    const { barcode } = row.details;
    const nameKey = getMatchKey(name);
    group.rows.push(row);
    if (!groupsByName.has(nameKey)) groupsByName.set(nameKey, group);
    if (barcode && !groupsByBarcode.has(barcode)) {
      groupsByBarcode.set(barcode, group);
    }
  }

  function addExportedRow(row: SpreadsheetRow, origin: RowOrigin) {
    const { name, details } = row;
    const group = groupsById.get(origin.itemId);
    const isTaken = (other?: RowGroup) => !!other && other !== group;
    const rejection = { field: 'name', value: name } as const;
    if (!group) {
      issues.rejectRow(row, { code: 'item-deleted', ...rejection });
    } else if (
      name !== origin.exported.name &&
      isTaken(groupsByName.get(getMatchKey(name)))
    ) {
      issues.rejectRow(row, { code: 'duplicate-name', ...rejection });
    } else if (
      details.barcode !== origin.exported.details.barcode &&
      isTaken(groupsByBarcode.get(details.barcode))
    ) {
      issues.rejectRow(row, { code: 'ambiguous-item', ...rejection });
    } else {
      addRow(group, row, name);
    }
  }

  const itemsById = indexItemsById(items);
  const otherRows: SpreadsheetRow[] = [];
  for (const row of detachCopies(sheetRows)) {
    // An export from another household is read like any other sheet.
    if (row.origin && itemsById.has(row.origin.itemId)) {
      addExportedRow(row, row.origin);
    } else {
      otherRows.push(detachRow(row));
    }
  }

  const namesWithVarieties = findNamesWithVarieties(otherRows);
  function selectName(row: SpreadsheetRow): string {
    const { name } = row;
    const sameNameItem = groupsByName.get(getMatchKey(name))?.item;
    // Cans of tomatoes must not become the stock of the fresh ones.
    const isCannedForm =
      row.unit === 'can' &&
      sameNameItem?.keepsReserve === false &&
      sameNameItem.unit !== 'can';
    const variety =
      row.variety ?? (isCannedForm ? getWord('canned', language) : undefined);
    if (!variety) return name;
    const qualifiedName = qualifyName(name, variety);
    const knownName = (row.variety ? [variety] : listWords('canned'))
      .flatMap(word => [qualifyName(name, word), `${word} ${name}`])
      .find(candidate => groupsByName.has(getMatchKey(candidate)));
    const needsVariety =
      isCannedForm || namesWithVarieties.has(getMatchKey(name));
    return knownName ?? (needsVariety ? qualifiedName : name);
  }

  for (const row of otherRows) {
    const name = selectName(row);
    const nameMatch = groupsByName.get(getMatchKey(name));
    const match = groupsByBarcode.get(row.details.barcode) ?? nameMatch;
    if (nameMatch && nameMatch !== match) {
      issues.rejectRow(row, {
        code: 'ambiguous-item',
        field: 'name',
        value: name,
      });
      continue;
    }
    const group = match ?? { name, rows: [] };
    if (!match) groups.push(group);
    addRow(group, row, name);
  }
  return groups.filter(group => group.rows.length > 0);
}
