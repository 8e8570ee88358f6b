import { detectDateOrder } from '../cells/dateCells';
import { detectDecimalSeparator } from '../cells/numberCells';
import { SPREADSHEET_FIELDS, type SpreadsheetField } from '../columns';
import type { SpreadsheetOptions } from '../types';
import type { Layout } from './layout';
import { indexColumns, type SheetFormat } from './rowReader';
import { detectSizeBasis } from './rowSize';
import { detectUnitLanguages } from './unitLanguages';

const DATE_FIELDS: readonly SpreadsheetField[] = ['bestBefore', 'storedOn'];
/** The fields whose digits say nothing about the sheet's decimal separator. */
const TEXT_FIELDS: readonly SpreadsheetField[] = [
  ...(['name', 'variety', 'unit', 'packUnit', 'location'] as const),
  ...([
    'category',
    'barcode',
    'calorieLabel',
    'reference',
    ...DATE_FIELDS,
  ] as const),
];
const NUMBER_FIELDS = SPREADSHEET_FIELDS.filter(
  field => !TEXT_FIELDS.includes(field),
);

/** Finds the date order and the decimal separator that the sheet's own text proves. */
export function detectFormat(
  { columns, dataRecords }: Layout,
  options: SpreadsheetOptions,
): SheetFormat {
  const unitLanguages = detectUnitLanguages(columns, options.language);
  const columnIndex = indexColumns(columns, unitLanguages);

  /** Returns undefined when no cell settles the convention, or when cells disagree. */
  function detectConvention<Convention>(
    fields: readonly SpreadsheetField[],
    detectInCell: (cell: string) => Convention | undefined,
  ) {
    const texts = new Set<string>();
    for (const field of fields) {
      const index = columnIndex.get(field)?.index;
      if (index === undefined) continue;
      for (const { cells, numberIndexes } of dataRecords) {
        if (!numberIndexes?.includes(index)) texts.add(cells[index] ?? '');
      }
    }
    const conventions = new Set([...texts].map(detectInCell));
    conventions.delete(undefined);
    return conventions.size === 1 ? [...conventions][0] : undefined;
  }

  return {
    columnIndex,
    unitLanguages,
    calorieBasis: options.calorieBasis,
    sizeBasis: detectSizeBasis(columns),
    weightBasis: options.weightBasis,
    dateOrder:
      options.dateOrder ?? detectConvention(DATE_FIELDS, detectDateOrder),
    decimalSeparator:
      options.decimalSeparator ??
      detectConvention(NUMBER_FIELDS, detectDecimalSeparator),
  };
}
