import { groupBy } from '../common/sections';
import type { StorageLocation } from '../household/household';
import { type Item, sortByCategory } from '../items/item';
import type { Language } from '../language/vocabulary';
import { type Batch, sumBatches } from '../stock/batch';
import { formatLocation, formatUnit } from './cells/textCells';
import { formatCellText } from './cells/textMarker';
import {
  DETAIL_FIELDS,
  getColumn,
  getDetailColumn,
  SPREADSHEET_FIELDS,
  type SpreadsheetField,
} from './columns';
import { writeCsv } from './files/csv';
import { writeWorkbook } from './files/workbook';
import { getLotKey, type Lot } from './lots';
import { encodeReference } from './reference';
import type { DecimalSeparator, OutputCell } from './types';
import {
  DEFAULT_LANGUAGE,
  findTranslatedHeading,
  getWord,
} from './words/spreadsheetWords';

type RowCells = Partial<Record<SpreadsheetField, OutputCell>>;

const EXPORTED_FIELDS = SPREADSHEET_FIELDS.filter(
  field => getColumn(field).heading,
);

function listHeadings(language: Language): string[] {
  return EXPORTED_FIELDS.map(
    field =>
      findTranslatedHeading(field, language) ?? getColumn(field).heading ?? '',
  );
}

function listLots(item: Item): (Lot & { pantry: number; reserve: number })[] {
  const pantryLots = groupBy(item.pantryBatches, getLotKey);
  const reserveLots = groupBy(item.reserveBatches, getLotKey);
  const lots = new Map<string, Batch[]>([...pantryLots, ...reserveLots]);
  if (lots.size === 0) return [{ bestBefore: null, pantry: 0, reserve: 0 }];
  return [...lots].map(([key, [batch]]) => ({
    bestBefore: batch?.bestBefore ?? null,
    locationId: batch?.locationId,
    pantry: sumBatches(pantryLots.get(key) ?? []),
    reserve: sumBatches(reserveLots.get(key) ?? []),
  }));
}

function formatDetails(item: Item, language: Language): RowCells {
  const cells: RowCells = {};
  for (const field of DETAIL_FIELDS) {
    cells[field] = getDetailColumn(field).format(item[field], language);
  }
  return cells;
}

function createReference(itemId: string, lot: Lot, rowCells: RowCells) {
  const cells: Record<string, string> = {};
  for (const [field, cell] of Object.entries(rowCells)) {
    if (cell !== null) cells[field] = formatCellText(cell);
  }
  return encodeReference({ itemId, locationId: lot.locationId, cells });
}

/** Returns a row for each lot of each active item. An item's details are on its first row. */
function createRows(
  items: readonly Item[],
  locations: readonly StorageLocation[],
  language: Language,
): OutputCell[][] {
  const locationCells = new Map(
    locations.map(({ id, name }) => [id, formatLocation(name)]),
  );
  return sortByCategory(items.filter(item => !item.archived)).flatMap(item =>
    listLots(item).map((lot, index) => {
      const cells: RowCells = {
        name: item.name,
        pantryQty: lot.pantry,
        reserveQty: lot.reserve,
        unit: formatUnit(item.unit, language),
        location: locationCells.get(lot.locationId ?? '') ?? null,
        bestBefore: lot.bestBefore === null ? null : { date: lot.bestBefore },
        ...(index === 0 && formatDetails(item, language)),
      };
      cells.reference = createReference(item.id, lot, cells);
      return EXPORTED_FIELDS.map(field => cells[field] ?? null);
    }),
  );
}

/** Writes the active items as CSV. `rowCount` includes the heading row. */
export function exportSpreadsheet(
  items: readonly Item[],
  decimalSeparator: DecimalSeparator = '.',
  locations: readonly StorageLocation[] = [],
  language = DEFAULT_LANGUAGE,
): { text: string; rowCount: number } {
  const rows = [
    listHeadings(language),
    ...createRows(items, locations, language),
  ];
  return { text: writeCsv(rows, decimalSeparator), rowCount: rows.length };
}

/** Writes the active items as an .xlsx file. `rowCount` includes the heading row. */
export async function exportWorkbook(
  items: readonly Item[],
  locations: readonly StorageLocation[] = [],
  language = DEFAULT_LANGUAGE,
): Promise<{ bytes: Uint8Array; rowCount: number }> {
  const rows = createRows(items, locations, language);
  const bytes = await writeWorkbook(
    getWord('genericSheet', language),
    listHeadings(language),
    rows,
  );
  return { bytes, rowCount: rows.length + 1 };
}
