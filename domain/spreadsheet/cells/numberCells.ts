import { roundDecimal } from '../../common/decimal';
import { type Language, LANGUAGES } from '../../language/vocabulary';
import { MAX_PRICE, MAX_QUANTITY, MAX_UNIT_LENGTH } from '../../limits';
import type { CellResult, DecimalSeparator, UnitSize } from '../types';
import { CONTAINER_UNITS } from '../vocabulary';
import { createWordPattern } from '../words/spreadsheetWords';
import { findKnownUnit } from '../../units/unitNames';
import { parseUnitText } from './unitText';

export type Amount = { quantity: number; unit?: string; unitSize?: UnitSize };

const MAX_CELL_LENGTH = 80;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(\d+)/;
const DIGITS_PATTERN = /^([\d.,]+(?:[ '’]\d{3}\b[\d.,]*)*)(e[+-]?\d+)?/i;
const MULTIPLIER_PATTERN = /^(\d+) ?[x×] ?(?=\d)/i;
const SIZE_SOURCE = '(\\d[\\d.,]*[ -]?\\p{L}+(?: oz)?)';
const EACH_SOURCE = createWordPattern('each');
const SIZED_CONTAINER_PATTERNS = [
  // "2 25 lb bags", "2 x 5-gal buckets" and "6 (15 oz) cans".
  new RegExp(`^(\\d+) (?:[x×] ?)?\\(?${SIZE_SOURCE}\\)? (\\p{L}+)$`, 'iu'),
  // "4 buckets of 25 lb", "4 buckets @ 25 lb each" and "2 cans (400 g)".
  new RegExp(
    `^(\\d[\\d.,]*) ?(\\p{L}+),? (?:${createWordPattern('of')} |[x×@] ?|\\()?${SIZE_SOURCE}(?: ${EACH_SOURCE})?\\)?$`,
    'iu',
  ),
] as const;
const EACH_SUFFIX_PATTERN = new RegExp(` ?${EACH_SOURCE}\\.?$`, 'i');
const TRAILING_MULTIPLIER_PATTERN = /^(\d[\d.,]* ?[a-z]+) [x×] ?(\d+)$/i;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
};
const UNIT_START_PATTERN = /^[\p{L}#]/u;
const UNIT_PATTERN = /^\p{L}[\p{L}\p{M} .]*$/u;
/** A remark in brackets, or Grocy's count of opened packs and its total of sub-products. */
const REMARK_PATTERN = / ?\((?!e?s\)).*\)$| [\d.,]+ opened.*$/i;
const CURRENCY_PATTERN =
  /^(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}|R[Mp]|Rs\.?|R|kr\.?|zł|Kč|Ft) ?| ?(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}|R[Mp]?|Rs\.?|kr\.?|zł|Kč|Ft|[.,]-)$/gu;

function normalizeNumberText(text: string): string {
  // Without the space, NFKC would turn `1½` into `11⁄2`.
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/−/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the separator that `cell` proves: undefined for `12`, and for `1.234`, which may be grouped. */
export function detectDecimalSeparator(
  cell: string,
): DecimalSeparator | undefined {
  const digits = /[.,]?\d([\d.,]*\d)?/.exec(cell.normalize('NFKC'))?.[0] ?? '';
  if (AMBIGUOUS_PATTERN.test(digits)) return undefined;
  const allowsPeriod = NUMBER_PATTERNS['.'].test(digits);
  if (allowsPeriod === NUMBER_PATTERNS[','].test(digits)) return undefined;
  return allowsPeriod ? '.' : ',';
}

function parseLeadingNumber(
  text: string,
  sheetSeparator?: DecimalSeparator,
): CellResult<{ number: number; suffix: string }> {
  if (/^[-(]\d/.test(text)) return { error: 'out-of-range' };
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [match, whole = 0, numerator, denominator] = fraction;
    const number = Number(whole) + Number(numerator) / Number(denominator);
    return Number.isFinite(number)
      ? { value: { number, suffix: text.slice(match.length).trim() } }
      : { error: 'invalid-number' };
  }

  const [match = '', mantissa = '', exponent = ''] =
    DIGITS_PATTERN.exec(text) ?? [];
  const digits = mantissa.replace(/[ '’]/g, '');
  const isAmbiguous = AMBIGUOUS_PATTERN.test(digits);
  if (isAmbiguous && !exponent && !sheetSeparator) {
    return { error: 'ambiguous-number' };
  }
  const lastSeparator = /,\d*$/.test(digits) ? ',' : '.';
  const separator =
    (isAmbiguous && !exponent
      ? sheetSeparator
      : detectDecimalSeparator(digits)) ?? lastSeparator;
  if (!/\d/.test(digits) || !NUMBER_PATTERNS[separator].test(digits)) {
    return { error: 'invalid-number' };
  }
  const ungrouped = digits.replace(separator === '.' ? /,/g : /\./g, '');
  const number = Number(ungrouped.replace(',', '.') + exponent);
  return { value: { number, suffix: text.slice(match.length).trim() } };
}

/** Parses the text after a number. Words after a known unit, as in `cans of beans`, are ignored. */
function parseUnitSuffix(
  suffix: string,
  languages?: readonly Language[],
): CellResult<string | undefined> {
  if (suffix === '') return { value: undefined };
  const knownUnit =
    UNIT_START_PATTERN.test(suffix) && findKnownUnit(suffix, languages);
  if (knownUnit) return { value: knownUnit };
  if (!UNIT_PATTERN.test(suffix)) return { error: 'invalid-number' };
  const firstWordUnit = findKnownUnit(suffix.replace(/ .*/, ''), languages);
  if (firstWordUnit && firstWordUnit !== 'piece') {
    return { value: firstWordUnit, adjustment: 'text-ignored' };
  }
  const unit = parseUnitText(suffix, languages);
  return unit.length > MAX_UNIT_LENGTH
    ? { error: 'too-long' }
    : { value: unit };
}

function splitSizedContainers(text: string) {
  const [sizeFirst, sizeLast] = SIZED_CONTAINER_PATTERNS;
  const match = sizeFirst.exec(text);
  if (match) return { count: match[1], size: match[2], container: match[3] };
  const [, count, container, size] = sizeLast.exec(text) ?? [];
  return { count, size, container };
}

/** Returns undefined unless `text` counts containers of a stated size. */
function parseSizedContainers(
  text: string,
  sheetSeparator?: DecimalSeparator,
  languages?: readonly Language[],
): CellResult<Amount> | undefined {
  const { count, size, container } = splitSizedContainers(text);
  if (!count || !size || !container) return undefined;
  const unit = parseUnitText(container, languages);
  if (!CONTAINER_UNITS.includes(unit)) return undefined;
  const counted = parseAmountCell(count, sheetSeparator);
  if ('error' in counted) return counted;
  const content = parseAmountCell(
    size.replace('-', ' '),
    sheetSeparator,
    languages,
  );
  if ('error' in content) return content;
  const { quantity, unit: contentUnit } = content.value;
  if (!contentUnit || !findKnownUnit(contentUnit) || !quantity)
    return undefined;
  const unitSize = { quantity, unit: contentUnit };
  return { ...counted, value: { ...counted.value, unit, unitSize } };
}

/** Parses a number with an optional unit: `1,5`, `1 1/2 cups`, `2 cans`, `3 x 400 g`, `4 buckets of 25 lb`. */
export function parseAmountCell(
  cell: string,
  sheetSeparator?: DecimalSeparator,
  languages?: readonly Language[],
): CellResult<Amount> {
  if (/^\d{1,6}$/.test(cell)) return { value: { quantity: Number(cell) } };
  if (cell.length > MAX_CELL_LENGTH) return { error: 'invalid-number' };
  const normalizedText = normalizeNumberText(cell);
  const containers = parseSizedContainers(
    normalizedText,
    sheetSeparator,
    languages,
  );
  if (containers) return containers;

  const fullText = normalizedText.replace(
    TRAILING_MULTIPLIER_PATTERN,
    '$2 x $1',
  );
  const text = fullText.replace(REMARK_PATTERN, '') || fullText;
  const [multiplierText = '', multiplier = 1] =
    MULTIPLIER_PATTERN.exec(text) ?? [];
  const leading = parseLeadingNumber(
    text.slice(multiplierText.length),
    sheetSeparator,
  );
  if ('error' in leading) return leading;
  const unit = parseUnitSuffix(leading.value.suffix, languages);
  if ('error' in unit) return unit;

  const result = roundNumber(
    leading.value.number * Number(multiplier),
    MAX_QUANTITY,
  );
  if ('error' in result) return result;
  const remarkAdjustment = text === fullText ? undefined : 'text-ignored';
  return {
    value: { quantity: result.value, unit: unit.value },
    adjustment: result.adjustment ?? unit.adjustment ?? remarkAdjustment,
  };
}

export function isAmount(cell: string): boolean {
  return 'value' in parseAmountCell(cell, '.', LANGUAGES);
}

/** Parses an amount of money with an optional currency sign or code. */
export function parsePriceCell(
  cell: string,
  sheetSeparator?: DecimalSeparator,
): CellResult<number> {
  if (cell.length > MAX_CELL_LENGTH) return { error: 'invalid-number' };
  const text = normalizeNumberText(cell)
    .replace(EACH_SUFFIX_PATTERN, '')
    .replace(CURRENCY_PATTERN, '');
  const leading = parseLeadingNumber(text, sheetSeparator);
  if ('error' in leading) return leading;
  const { number, suffix } = leading.value;
  if (/^[p¢]$/.test(suffix)) return roundNumber(number / 100, MAX_PRICE);
  return suffix === ''
    ? roundNumber(number, MAX_PRICE)
    : { error: 'invalid-number' };
}

function roundNumber(number: number, maximum: number): CellResult<number> {
  if (number > maximum) return { error: 'out-of-range' };
  const value = roundDecimal(number);
  return Math.abs(value - number) < 1e-9
    ? { value }
    : { value, adjustment: 'rounded' };
}
