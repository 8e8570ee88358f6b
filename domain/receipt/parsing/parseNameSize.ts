import { findPackUnit } from '../../units/packUnits';
import { getConversionFactor, isMeasuredUnit } from '../../units/units';

export type NameSize = {
  /** The contents of the whole pack. */
  measure: { amount: number; unit: string } | null;
  /** `isContainerCount` is true for "4 x 400g" and "4PK", and false for "100CT", which may be tablets in one bottle. */
  pieces: { count: number; isContainerCount: boolean } | null;
};

/** "5kg", "18 ct", "4 x 400g" or "1/2 gal". */
const SIZE_PATTERN =
  /(?<![\d.,/])(?:(?<multiplier>\d{1,2}) ?[x×] ?)?(?<amount>1\/2|\d{1,4}(?:[.,]\d{1,3})?|\.\d{1,2}) ?(?<word>fl ?oz|[a-z]{1,8})(?![a-z])/g;
/** "x12" or "12s". */
const PIECE_COUNT_PATTERN = /(?:^|[^\d ] )x ?(\d{1,3})\b|\b(\d{1,3})s\b/;
/** A size of one, stated without a number. */
const BARE_UNIT_PATTERN =
  /(?<!\d ?)\b(half )?(gal|gallon|quart|dozen|doz|dz)\b/;
const CONTAINER_WORD_PATTERN = /^(?:pk|pack|can|tin|bottle|jar|bar)s?$/;
const PINT_PATTERN = /^(?:pt|pint)s?$/;
/** Only British milk comes in several pints. */
const IMPERIAL_PINT_ML = 568.26;

function findUnit(word: string, amount: number) {
  if (PINT_PATTERN.test(word) && amount > 1) {
    return { unit: 'ml', factor: IMPERIAL_PINT_ML };
  }
  const aliases: Record<string, string> = { dz: 'doz', ea: 'ct', cnt: 'ct' };
  return findPackUnit(aliases[word] ?? word.replace(' ', ''));
}

/** Returns the size that a normalised product name states. */
export function parseNameSize(description: string): NameSize {
  const text = description.replace(
    BARE_UNIT_PATTERN,
    (_match, half, word) => `${half ? '1/2' : '1'} ${word}`,
  );
  const size: NameSize = { measure: null, pieces: null };
  let isMultipack = false;
  for (const { groups = {} } of text.matchAll(SIZE_PATTERN)) {
    const { multiplier, amount: amountText = '', word = '' } = groups;
    const amount =
      amountText === '1/2' ? 0.5 : Number(amountText.replace(',', '.'));
    const packUnit = amount > 0 && findUnit(word, amount);
    if (!packUnit) continue;
    const total = amount * packUnit.factor * Number(multiplier ?? 1);
    if (!isMeasuredUnit(packUnit.unit)) {
      const isContainerCount = CONTAINER_WORD_PATTERN.test(word);
      size.pieces ??= { count: total, isContainerCount };
    } else if (!size.measure) {
      size.measure = { amount: total, unit: packUnit.unit };
      isMultipack = multiplier !== undefined;
      if (isMultipack) {
        size.pieces = { count: Number(multiplier), isContainerCount: true };
      }
    }
  }
  const [, prefixedCount, suffixedCount] = PIECE_COUNT_PATTERN.exec(text) ?? [];
  const count = Number(prefixedCount ?? suffixedCount);
  if (count > 0) size.pieces ??= { count, isContainerCount: true };

  // Drinks state the volume of one container ("341ML 6PK"), whereas "12PK 700G" states the whole.
  const { measure, pieces } = size;
  const isVolume = measure && getConversionFactor(measure.unit, 'ml') !== null;
  if (isVolume && pieces && !isMultipack) measure.amount *= pieces.count;
  return size;
}
