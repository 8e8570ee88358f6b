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
import { getBatchGroupKey, type BatchGroup } from './batchGroups';
import { encodeReference, type Reference } from './reference';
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

function listBatchGroups(
  item: Item,
): (BatchGroup & { pantry: number; reserve: number })[] {
  const pantryGroups = groupBy(item.pantryBatches, getBatchGroupKey);
  const reserveGroups = groupBy(item.reserveBatches, getBatchGroupKey);
  const groups = new Map<string, Batch[]>([...pantryGroups, ...reserveGroups]);
  if (groups.size === 0) return [{ bestBefore: null, pantry: 0, reserve: 0 }];
  return [...groups].map(([key, [batch]]) => ({
    bestBefore: batch?.bestBefore ?? null,
    locationId: batch?.locationId,
    pantry: sumBatches(pantryGroups.get(key) ?? []),
    reserve: sumBatches(reserveGroups.get(key) ?? []),
  }));
}

function formatDetails(item: Item, language: Language): RowCells {
  const cells: RowCells = {};
  for (const field of DETAIL_FIELDS) {
    cells[field] = getDetailColumn(field).format(item[field], language);
  }
  return cells;
}

/** Returns the details that no cell shows, which an import into another household needs. */
function getHiddenDetails({ calorieLabel, goalCorrections }: Item) {
  return {
    ...(calorieLabel && calorieLabel.source !== 'user' && { calorieLabel }),
    ...(goalCorrections.length > 0 && { goalCorrections }),
  };
}

function createReference(fields: Omit<Reference, 'cells'>, rowCells: RowCells) {
  const cells: Record<string, string> = {};
  for (const [field, cell] of Object.entries(rowCells)) {
    if (cell !== null) cells[field] = formatCellText(cell);
  }
  return encodeReference({ ...fields, cells });
}

/** Returns a row for each batch group of each active item. An item's details are on its first row. */
function createRows(
  items: readonly Item[],
  locations: readonly StorageLocation[],
  language: Language,
): OutputCell[][] {
  const locationCells = new Map(
    locations.map(({ id, name }) => [id, formatLocation(name)]),
  );
  return sortByCategory(items.filter(item => !item.archived)).flatMap(item =>
    listBatchGroups(item).map((group, index) => {
      const cells: RowCells = {
        name: item.name,
        pantryQty: group.pantry,
        reserveQty: group.reserve,
        unit: formatUnit(item.unit, language),
        location: locationCells.get(group.locationId ?? '') ?? null,
        bestBefore:
          group.bestBefore === null ? null : { date: group.bestBefore },
        ...(index === 0 && formatDetails(item, language)),
      };
      cells.reference = createReference(
        {
          itemId: item.id,
          locationId: group.locationId,
          ...(index === 0 && getHiddenDetails(item)),
        },
        cells,
      );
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
