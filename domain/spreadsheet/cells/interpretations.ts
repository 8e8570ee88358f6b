import type { CalendarDate } from '../../common/dates';
import { parseDateCell } from './dateCells';
import { parseAmountCell } from './numberCells';
import type { DateOrder, DecimalSeparator } from '../types';

const DATE_ORDERS: readonly DateOrder[] = ['day-first', 'month-first'];
const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];

/** Returns the date that the ambiguous `cell` means in each order. */
export function listDateInterpretations(
  cell: string,
): { dateOrder: DateOrder; date: CalendarDate }[] {
  return DATE_ORDERS.flatMap(dateOrder => {
    const result = parseDateCell(cell, dateOrder);
    return 'value' in result && result.value
      ? { dateOrder, date: result.value }
      : [];
  });
}

/** Returns what the ambiguous number in `cell` means with each separator, without its unit or currency. */
export function listNumberInterpretations(
  cell: string,
): { decimalSeparator: DecimalSeparator; number: number }[] {
  const [digits = ''] = /\d{1,3}[.,]\d{3}/.exec(cell.normalize('NFKC')) ?? [];
  return DECIMAL_SEPARATORS.flatMap(decimalSeparator => {
    const result = parseAmountCell(digits, decimalSeparator);
    return 'value' in result
      ? { decimalSeparator, number: result.value.quantity }
      : [];
  });
}
