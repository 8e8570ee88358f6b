import Papa from 'papaparse';
import type { CalendarDate } from '../common/dates';
import { addDecimals, subtractDecimals, sumDecimals } from '../common/decimal';
import { hasPrice, type Item, sortByCategory } from '../items/item';
import { exceedsSizeLimit } from './fileErrors';
import { isBlankCell } from './cells/blankCells';
import { parseCategoryCell, parseUnitCell } from './cells/textCells';
import { addTextMarker, escapeText } from './cells/textMarker';
import type { CellResult, DecimalSeparator } from './types';

const HEADINGS = [
  'Name',
  'Pantry',
  'Reserve',
  'Unit',
  'Best before',
  'Barcode',
  'Category',
  'Kind',
  'Pack size',
  'Price per pack',
  'Weekly use',
  'Buy frequency',
  'Keeps reserve',
  'Shelf life (months)',
];

export const BUY_INTERVAL_LABELS = {
  1: 'Weekly',
  2: 'Every 2 weeks',
  4: 'Monthly',
};
const BYTE_ORDER_MARK = '\uFEFF';

type Cell = string | number;

/** Marks `label` as text when a spreadsheet would evaluate it or the import would normalise it. */
function escapeLabel(
  label: string,
  parseCell: (cell: string) => CellResult<string>,
): string {
  const result = parseCell(label);
  const isStable =
    'value' in result &&
    result.value === label &&
    escapeText(label) === label &&
    !isBlankCell(label);
  return isStable ? label : addTextMarker(label);
}

function sumByBestBefore(item: Item): [CalendarDate, number][] {
  const quantities = new Map<CalendarDate, number>();
  for (const { bestBefore, quantity } of item.reserveBatches) {
    if (bestBefore === null) continue;
    const previous = quantities.get(bestBefore) ?? 0;
    quantities.set(bestBefore, addDecimals(previous, quantity));
  }
  return [...quantities];
}

/** Returns one row for the item, and a shorter row for each further best-before date. */
function createItemRows(item: Item, includesDates: boolean): Cell[][] {
  const dated = includesDates ? sumByBestBefore(item) : [];
  const undatedQuantity = subtractDecimals(
    item.reserveQty,
    sumDecimals(dated.map(([, quantity]) => quantity)),
  );
  const [[bestBefore, reserveQty] = ['', 0], ...otherDates] =
    undatedQuantity > 0 ? [['', undatedQuantity] as const, ...dated] : dated;
  const name = escapeText(item.name);
  const unit = escapeLabel(item.unit, parseUnitCell);
  const barcode = item.barcode === null ? '' : addTextMarker(item.barcode);
  return [
    [
      name,
      item.pantryQty,
      reserveQty,
      unit,
      bestBefore,
      barcode,
      escapeLabel(item.category, parseCategoryCell),
      item.kind === 'food' ? 'Food' : 'Supply',
      item.packSize,
      hasPrice(item) ? item.packPrice : '',
      item.weeklyUse,
      BUY_INTERVAL_LABELS[item.buyEvery],
      item.keepsReserve ? 'Yes' : 'No',
      // A blank cell would let the catalogue supply a shelf life.
      item.shelfLifeMonths ?? 'None',
    ],
    ...otherDates.map(([date, quantity]) => [
      name,
      '',
      quantity,
      unit,
      date,
      barcode,
    ]),
  ];
}

function formatCsv(rows: Cell[][], decimalSeparator: DecimalSeparator) {
  const data = rows.map(row =>
    row.map(cell =>
      typeof cell === 'number'
        ? String(cell).replace('.', decimalSeparator)
        : cell,
    ),
  );
  const csv = Papa.unparse(
    { fields: HEADINGS, data },
    {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      quotes: (cell: string) => /[,;\t|]/.test(cell),
    },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/**
 * Writes the active items as CSV. Pass the device's `decimalSeparator`: Excel
 * expects semicolons between cells in regions that write a decimal comma.
 *
 * `includesDates` is false when the best-before rows were omitted to keep the
 * file within `MAX_SPREADSHEET_BYTES`, so that it can be imported.
 */
export function exportSpreadsheet(
  items: readonly Item[],
  decimalSeparator: DecimalSeparator = '.',
): { text: string; includesDates: boolean } {
  const activeItems = sortByCategory(items.filter(item => !item.archived));
  const createFile = (includesDates: boolean) => {
    const rows = activeItems.flatMap(item =>
      createItemRows(item, includesDates),
    );
    return { text: formatCsv(rows, decimalSeparator), includesDates };
  };
  const file = createFile(true);
  return exceedsSizeLimit(file.text) ? createFile(false) : file;
}
