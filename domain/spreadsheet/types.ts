import type { CalendarDate } from '../common/dates';
import type { ItemInput, ReserveBatch } from '../items/item';
import type { SpreadsheetField } from './parsing/headings';

export type DecimalSeparator = '.' | ',';
export type DateOrder = 'day-first' | 'month-first';

export type FileErrorCode =
  | 'too-large'
  | 'too-many-columns'
  | 'empty'
  /** An Excel, Numbers or OpenDocument file, or another ZIP archive. */
  | 'workbook'
  | 'json'
  /** HTML, XML or RTF. */
  | 'markup'
  | 'utf-16'
  | 'binary';

export type CellErrorCode =
  | 'invalid-number'
  | 'ambiguous-number'
  | 'out-of-range'
  | 'invalid-date'
  | 'ambiguous-date'
  | 'too-long'
  /** The file was saved in another encoding, so a character is unreadable. */
  | 'not-utf-8'
  | 'unknown-value'
  | 'unit-mismatch'
  /** The spreadsheet replaced digits of the barcode with an exponent or zeros. */
  | 'truncated-barcode';

export type RowErrorCode =
  | CellErrorCode
  | 'missing-name'
  | 'unclosed-quote'
  /** The row has more cells than the table, usually from an unquoted comma. */
  | 'extra-cells'
  /** The name matches one item and the barcode another. */
  | 'ambiguous-item'
  | 'item-limit';

export type AdjustmentCode =
  | 'rounded'
  | 'blank-quantity'
  | 'text-ignored'
  /** A month or a year was read as its last day. */
  | 'end-of-period'
  | 'multiplied-by-pack-size'
  | 'unit-assumed'
  | 'unit-converted'
  | 'pack-size-assumed'
  /** An earlier row of the same item has another value, which is kept. */
  | 'conflicting-value'
  /** Only reserve stock records dates. */
  | 'pantry-date-ignored';

export type CellResult<Value> =
  { value: Value; adjustment?: AdjustmentCode } | { error: CellErrorCode };

/** `lineNumber` is the 1-based line of the file on which `text` starts. */
export type SourceLine = { lineNumber: number; text: string };

export type UnreadableRow = SourceLine & {
  code: RowErrorCode;
  field: SpreadsheetField | null;
  value: string;
  /** The item's unit, when the row's unit does not convert to it. */
  expectedUnit?: string;
};

/** A remark on an imported row. A `CellErrorCode` means that `value` was left out. */
export type RowNote = {
  lineNumber: number;
  name: string;
  code: AdjustmentCode | CellErrorCode;
  field: SpreadsheetField;
  value: string;
};

export type IgnoredLine = SourceLine & {
  code: 'title' | 'repeated-heading' | 'section' | 'total';
};

/** A property is undefined when the sheet does not state it. */
export type ItemDetails = Partial<
  Omit<ItemInput, 'name' | 'unit' | 'pantryQty' | 'reserveQty'>
>;

export type SpreadsheetRow = SourceLine & {
  name: string;
  /** The sum of `stock`, or 0 when every quantity cell is blank. */
  quantity: number;
  unit?: string;
  /** `unassigned` is the quantity for which the sheet states no location. */
  stock: { pantry?: number; reserve?: number; unassigned?: number };
  bestBefore?: CalendarDate;
  storedOn?: CalendarDate;
  details: ItemDetails;
};

export type SpreadsheetColumn = {
  heading: string | null;
  samples: string[];
  field: SpreadsheetField | null;
};

/** `id` is the option that answers the question, and `value` the first ambiguous cell. */
export type SpreadsheetQuestion = {
  id: 'dateOrder' | 'decimalSeparator';
  lineNumber: number;
  value: string;
};

export type SpreadsheetOptions = {
  hasHeadingRow?: boolean;
  /** The field of each column, by index. Replaces the detected mapping. */
  columnFields?: readonly (SpreadsheetField | null)[];
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
};

export type ParsedSpreadsheet = {
  /** When not null, the file was refused and every array is empty. */
  error: FileErrorCode | null;
  hasHeadingRow: boolean;
  columns: SpreadsheetColumn[];
  rows: SpreadsheetRow[];
  unreadableRows: UnreadableRow[];
  ignoredLines: IgnoredLine[];
  notes: RowNote[];
  questions: SpreadsheetQuestion[];
};

export type ImportedItem = ItemInput & { reserveBatches: Batch[] };
