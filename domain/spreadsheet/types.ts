import type { CalendarDate } from '../common/dates';
import type { GoalCorrection, ItemInput } from '../items/item';
import type { Language } from '../language/vocabulary';
import type { CalorieLabel } from '../nutrition/calorieLabel';
import type { Batch } from '../stock/batch';
import type { DetailField, SpreadsheetField } from './columns';

export type DecimalSeparator = '.' | ',';
export type DateOrder = 'day-first' | 'month-first';

/** What a calorie figure is for, other than a weight or a named unit. */
export type CalorieBasis = 'unit' | 'container' | 'pack' | 'serving' | 'total';

/** What a size or weight is for: one can or bag, one case of them, or the whole row. */
export type SizeBasis = 'container' | 'case' | 'total';

export type FileErrorCode =
  /** The file, or a workbook's unpacked content, is over its limit. */
  | 'too-large'
  | 'too-many-rows'
  | 'too-many-columns'
  | 'empty'
  | 'not-utf-8'
  | 'invalid-workbook';

export type CellErrorCode =
  | 'invalid-number'
  | 'ambiguous-number'
  | 'out-of-range'
  | 'invalid-date'
  | 'ambiguous-date'
  /** Neither the cell nor its heading says what amount of food the figure is for. */
  | 'ambiguous-calories'
  /** A weight beside a count may be that of one container or of all. */
  | 'ambiguous-weight'
  | 'too-long'
  /** The cell holds U+FFFD, left by an earlier conversion between encodings. */
  | 'damaged-text'
  | 'unknown-value'
  | 'unit-mismatch'
  /** A size such as `15.5` for a can does not say what it measures. */
  | 'missing-unit'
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
  /** An exported item was renamed to the name of another. */
  | 'duplicate-name'
  /** Two decimals of the edited unit would change a quantity of the item too much. */
  | 'unit-too-large'
  | 'damaged-reference'
  | 'item-deleted'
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
  /** The stock is not lowered, because another row of the item is blank or unreadable. */
  | 'incomplete-count'
  /** The edited stock is no longer stored under its exported date and location. */
  | 'stock-changed'
  /** A long-term item has no weekly use and always keeps a reserve. */
  | 'long-term-conflict'
  /** Only a long-term item has a goal of its own. */
  | 'goal-unused'
  | 'location-limit';

export type CellResult<Value> =
  { value: Value; adjustment?: AdjustmentCode } | { error: CellErrorCode };

/** `lineNumber` is 1-based: a workbook's row, or the line on which a CSV record starts. */
export type RowPosition = { lineNumber: number; sheetName?: string };
export type SourceLine = RowPosition & { text: string };

/** One non-empty row of a file, with trimmed cells. */
export type SourceRecord = SourceLine & {
  cells: string[];
  hasQuoteError?: boolean;
  /** The cells that a workbook stores as numbers. Their decimal separator is a period. */
  numberIndexes?: readonly number[];
  /** By cell index, the fields of the headings that `unpivotStock` wrote into this heading row. */
  generatedFields?: Partial<Record<number, SpreadsheetField>>;
  /** The amounts of the whole row, of which `unpivotStock` left one in this record. */
  rowAmounts?: readonly { quantity: number; unit?: string }[];
};

/** A workbook's sheet, or a whole CSV file, which has no name. */
export type SourceSheet = {
  name?: string;
  records: SourceRecord[];
  isHidden?: boolean;
  /** 1-based. Set when `records` are one of the sheet's several tables. */
  tableNumber?: number;
};

export type ReadResult = { sheets: SourceSheet[] } | { error: FileErrorCode };

export type UnreadableRow = SourceLine & {
  code: RowErrorCode;
  field: SpreadsheetField | null;
  value: string;
  /** The row's name cell, which tells whose stock the sheet counts only in part. */
  name?: string;
  /** The item's unit, when the row's unit does not convert to it. */
  expectedUnit?: string;
};

/** A remark on an imported row. A `CellErrorCode` means that `value` was left out. */
export type RowNote = RowPosition & {
  name: string;
  code: AdjustmentCode | CellErrorCode;
  field: SpreadsheetField;
  value: string;
};

export type IgnoredLine = SourceLine & {
  code: 'title' | 'repeated-heading' | 'section' | 'total';
};

/** A property is undefined when the sheet does not state it. */
export type ItemDetails = Partial<Pick<ItemInput, DetailField>>;

/** What one counted unit holds, such as 400 g for a can. */
export type UnitSize = {
  quantity: number;
  unit: string;
  /** The number of containers that a case divides `quantity` into. */
  partCount?: number;
};

/** `factor` of `toUnit` make one `fromUnit`, which is undefined for a row that states no unit. */
export type Conversion = { factor: number; fromUnit?: string; toUnit: string };

export type RowValues = {
  name: string;
  /** Tells rows of one name apart: `Black` and `Pinto` for Beans. */
  variety?: string;
  /** The sum of `stock`, or 0 when every quantity cell is blank. */
  quantity: number;
  unit?: string;
  unitSize?: UnitSize;
  /** `unassigned` is the quantity for which the sheet states no area. */
  stock: { pantry?: number; reserve?: number; unassigned?: number };
  /** True when a blank cell may hide stock: every quantity, or the reserve's. */
  hasBlankQuantity: boolean;
  location?: string;
  /** True when the location or the heading of the quantity says long-term storage. */
  isStoredLongTerm: boolean;
  bestBefore?: CalendarDate;
  storedOn?: CalendarDate;
  /** What the whole of `quantity` cost. */
  totalCost?: number;
  details: ItemDetails;
};

/** What a row of an export held when it was written. */
export type RowOrigin = {
  itemId: string;
  locationId: string | null;
  /** The text of the reference cell. A copied row shares it with its original. */
  reference: string;
  exported: RowValues;
  /** False when every cell is as exported. */
  isEdited: boolean;
  /** The fields whose cell had a value and is now blank. */
  clearedFields: SpreadsheetField[];
  /** The label that the Calories cell shows, unless it is the user's own. */
  calorieLabel?: CalorieLabel;
  goalCorrections?: GoalCorrection[];
};

export type SpreadsheetRow = SourceLine &
  RowValues & {
    /** The kind that the row's section label or sheet name implies. */
    sectionKind?: ItemInput['kind'];
    /** The built-in category that the row's section label names. */
    sectionCategory?: string;
    /** The languages, besides English, in which the row's units were read. */
    unitLanguages: readonly Language[];
    origin?: RowOrigin;
    /** From the export of another household. */
    goalCorrections?: GoalCorrection[];
  };

export type SpreadsheetColumn = {
  heading: string | null;
  /** Set when `heading` is not text from the file, but the id of this field. */
  generatedField?: SpreadsheetField;
  samples: string[];
  field: SpreadsheetField | null;
};

/** `id` is the option that answers the question, and `value` the first ambiguous cell. */
export type SpreadsheetQuestion = RowPosition & {
  id: 'dateOrder' | 'decimalSeparator' | 'calorieBasis' | 'weightBasis';
  value: string;
};

export type SpreadsheetOptions = {
  hasHeadingRow?: boolean;
  /** The field of each column, by index. Replaces the detected mapping. */
  columnFields?: readonly (SpreadsheetField | null)[];
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  calorieBasis?: CalorieBasis | '100 g';
  weightBasis?: SizeBasis;
  /** Makes the sheet's name the location of each row that states none. */
  usesNameAsLocation?: boolean;
  /** The app's language. Unit labels are read in it and in the language of the headings. */
  language?: Language;
};

export type ParsedRows = {
  rows: SpreadsheetRow[];
  unreadableRows: UnreadableRow[];
  ignoredLines: IgnoredLine[];
  notes: RowNote[];
  questions: SpreadsheetQuestion[];
};

export type ParsedSpreadsheet = ParsedRows & {
  /** When not null, the file was refused and every array is empty. */
  error: FileErrorCode | null;
  hasHeadingRow: boolean;
  columns: SpreadsheetColumn[];
};

export type ImportedItem = ItemInput & {
  pantryBatches: Batch[];
  reserveBatches: Batch[];
  goalCorrections?: GoalCorrection[];
};

/** A cell of an export. A text with `isExact` must not be normalised by an import. */
export type OutputCell =
  | string
  | number
  | null
  | { date: CalendarDate }
  | { text: string; isExact: true };
