import { plural } from '@lingui/core/macro';
import { type ShelfLifeUnit, toShelfLife } from '../domain/items/shelfLife';
import { roundDuration, toPercent } from '../domain/reserve/rounding';
import { getDisplayUnit } from '../domain/units/displayUnit';
import { convertQuantity } from '../domain/units/units';
import { inflectUnit } from './labels';
import { getLocale, memoizeByLocale } from './locale';

export { inflectUnit };

const NO_VALUE = '—';
const DIGIT = /\p{Nd}/u;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

type CurrencyAffix = { prefix?: string; suffix?: string };

const getDecimalFormat = memoizeByLocale(
  () =>
    new Intl.NumberFormat(getLocale().numberTag, { maximumFractionDigits: 2 }),
);

const getPercentFormat = memoizeByLocale(
  () => new Intl.NumberFormat(getLocale().numberTag, { style: 'percent' }),
);

const getCurrencyFormat = memoizeByLocale(
  (currency: string, omitsDecimals: boolean) =>
    new Intl.NumberFormat(getLocale().numberTag, {
      style: 'currency',
      currency,
      ...(omitsDecimals && {
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
    }),
);

export function formatNumber(value: number): string {
  return getDecimalFormat().format(value);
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

/** "10,000 g": in `unit` itself, for text beside a field that takes that unit. */
export function formatExactQuantity(quantity: number, unit: string): string {
  return `${formatNumber(quantity)} ${inflectUnit(quantity, unit)}`;
}

/** "1 can", "3 loaves", and "10 kg" for 10,000 g. */
export function formatWithUnit(quantity: number, unit: string): string {
  const displayUnit = getDisplayUnit(quantity, unit);
  const displayed = convertQuantity(quantity, unit, displayUnit) ?? quantity;
  return formatExactQuantity(displayed, displayUnit);
}

/** Formats two quantities that are read together. The first omits a unit that they share: "8" and "26 kg". */
export function formatQuantityPair(
  first: number,
  second: number,
  unit: string,
): [string, string] {
  const displayUnit = getDisplayUnit(second, unit);
  const isUnitShared =
    first === 0 || getDisplayUnit(first, unit) === displayUnit;
  return [
    isUnitShared
      ? formatNumber(convertQuantity(first, unit, displayUnit) ?? first)
      : formatWithUnit(first, unit),
    formatWithUnit(second, unit),
  ];
}

/** "1 day", "3.5 months". */
export function formatTimeSpan(
  count: number,
  unit: ShelfLifeUnit | 'week',
): string {
  const number = formatNumber(count);
  switch (unit) {
    case 'day':
      return plural(count, { one: `${number} day`, other: `${number} days` });
    case 'week':
      return plural(count, { one: `${number} week`, other: `${number} weeks` });
    case 'month':
      return plural(count, {
        one: `${number} month`,
        other: `${number} months`,
      });
    case 'year':
      return plural(count, { one: `${number} year`, other: `${number} years` });
  }
}

/** "1 item", "3 items", on its own. A sentence has its own `plural`. */
export function formatItemCount(count: number): string {
  return plural(count, { one: '# item', other: '# items' });
}

/** "5 days", "18 months", "30 years". */
export function formatShelfLife(monthCount: number): string {
  const { count, unit } = toShelfLife(monthCount);
  return formatTimeSpan(count, unit);
}

/** Uses the currency's own decimals: "$2.00", "¥500". */
export function formatMoney(amount: number, currency: string): string {
  return getCurrencyFormat(currency, false).format(amount);
}

/** Omits the decimals of a whole amount: "$20", "$19.50". */
export function formatBudget(amount: number, currency: string): string {
  return getCurrencyFormat(currency, Number.isInteger(amount)).format(amount);
}

/**
 * Returns the currency's symbol as a field's `prefix` or `suffix`, on the side where `formatMoney` puts it.
 * Hermes has no `formatToParts` on iOS, so this splits a formatted zero at its digit.
 */
export function getCurrencyAffix(currency: string): CurrencyAffix {
  const [prefix, suffix] = formatBudget(0, currency)
    .replace(DIRECTION_MARKS, '')
    .split(DIGIT)
    .map(part => part.trim());
  return prefix ? { prefix } : { suffix };
}

export function formatPercent(ratio: number | null): string {
  return ratio === null
    ? NO_VALUE
    : getPercentFormat().format(toPercent(ratio) / 100);
}

/** "7 weeks", "3.5 months". */
export function formatDuration(weekCount: number): string {
  const { count, noun } = roundDuration(weekCount);
  return formatTimeSpan(count, noun);
}
