import pluralize from 'pluralize';
import { memoizeByValue } from '../domain/common/memoize';
import { roundDuration, toPercent } from '../domain/reserve/rounding';
import { inflectUnit } from './labels';

export { inflectUnit };

const NO_VALUE = '—';

const decimalFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 2,
});

const getCurrencyFormat = memoizeByValue(
  (currency: string, omitsDecimals: boolean) =>
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      ...(omitsDecimals && {
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
    }),
);

const getPlural = memoizeByValue((noun: string) => pluralize.plural(noun));

export function formatNumber(value: number): string {
  return decimalFormat.format(value);
}

/** Formats a value for a text field: no grouping, so that `parseDecimal` reads it back. */
export function formatDecimalInput(value: number, decimalSeparator: string) {
  return String(value).replace('.', decimalSeparator);
}

/** As `formatDecimalInput`, with both decimals unless the amount is whole: "3.50", "20". */
export function formatMoneyInput(amount: number, decimalSeparator: string) {
  const decimalCount = Number.isInteger(amount) ? 0 : 2;
  return amount.toFixed(decimalCount).replace('.', decimalSeparator);
}

/** Returns `noun` in the form that follows `count`. */
export function inflectNoun(count: number, noun: string): string {
  return count === 1 ? noun : getPlural(noun);
}

/** "1 week", "3 items". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${inflectNoun(count, noun)}`;
}

/** "1 can", "2 kg", "3 loaves". */
export function formatWithUnit(quantity: number, unit: string): string {
  return `${formatNumber(quantity)} ${inflectUnit(quantity, unit)}`;
}

/** Uses the currency's own decimals: "$2.00", "¥500". */
export function formatMoney(amount: number, currency: string): string {
  return getCurrencyFormat(currency, false).format(amount);
}

/** Omits the decimals of a whole amount: "$20", "$19.50". */
export function formatBudget(amount: number, currency: string): string {
  return getCurrencyFormat(currency, Number.isInteger(amount)).format(amount);
}

/** Hermes has no `formatToParts` on iOS, so the symbol is what remains of a formatted zero. */
export function getCurrencySymbol(currency: string): string {
  return formatBudget(0, currency).replace(/[\p{Nd}\s]/gu, '');
}

export function formatPercent(ratio: number | null): string {
  return ratio === null ? NO_VALUE : `${toPercent(ratio)}%`;
}

/** "7 weeks", "3.5 months". */
export function formatDuration(weekCount: number): string {
  const { count, noun } = roundDuration(weekCount);
  return formatCount(count, noun);
}
