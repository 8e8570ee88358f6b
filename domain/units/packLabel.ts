import { findPackUnit } from './packUnits';
import { applyRewrites, normalizeText, type Rewrite } from '../common/text';
import { getConversionFactor, isMeasuredUnit } from './units';

/** One statement of size on a label: `multiplier` × `amount` `unit`. */
export type PackClause = { multiplier: number; amount: number; unit: string };

const OUNCES_PER_POUND = 16;
const TERM_PATTERN = /([\d.,]*\d)[ -]?(cm3|[\p{L}\p{M}]*)/gu;
const NUMBER_PATTERN = /^(\d+|\d*[.,]\d+)$/;
const CLAUSE_SEPARATOR = /[()[\]/|=;]|,(?!\d)/;

/** Text showing that a printed amount is not the pack's total. */
const PARTIAL_AMOUNT_PATTERNS = [
  /^-|^\. |\+/,
  /\b(each|per|par|chacune?|cada|je|servings?|portions?|makes|yields?|protein)\b/,
  /\b(multi ?pack|twin|duo|double|triple|trio|half|deux|trois|quatre|quart de)\b/,
  /\b(two|three|four|five|six|seven|eight|nine|ten|twelve|twenty)\b|^dozen/,
  // A can size, as in "#10 can", and a sum, as in "1 qt 1 pt".
  /(#|\bno) ?\d|(qt|quart|gal) \d+ ?(pt|pint)/,
];
/** From this size, a part of a multipack is the capacity of a bag: "20 x 50 L". */
const MAX_PART_LITERS = 10;
const DRAINED_WEIGHT_PATTERN =
  /drain|egoutt|escurr|abtropf|sgocciol|drenad|uitlek/;
const PINT_CLAUSE_PATTERN = /^ ?[\d.]+ ?(pints?|pt) ?$/;

/** Applied in order, to reduce the notations on labels to numbers, unit words and `*`. */
const NOTATION_REWRITES: readonly Rewrite[] = [
  [/(\p{L})\. ?/gu, '$1 '],
  [/(\p{L}), ?/gu, '$1, '],
  [/(fl|fluid) ?(oz|ounces?)\b|oz (fl|liq)\b/g, 'floz'],
  [/\b(us|large|medium|small|mega)\b ?/g, ''],
  [/\b(?:double|triple|giant|jumbo) (?=rolls)/g, ''],
  [/\btea bags\b/g, 'teabags'],
  [/\b(\d) 000(?!\d)/g, '$1000'],
  [/(^|[\d (]|\d ?(?:k?g|gr|[mc]?l|oz))[xх](?= ?\d)|×/g, '$1*'],
  [/(\d ?\p{L}+) (?:of|de|a|di|da) (?=\d)/gu, '$1 * '],
  [/^(?:pack|box|lot|boite|paquet) (?:of|de) (\d+)$/, '$1 pcs'],
];

function replaceFractions(text: string): string {
  return text.replace(
    /(?<![\d.,])(?:(\d) +)?(1[/⁄][24]|3[/⁄]4)(?![\d.,])/g,
    (_match, whole: string | undefined, fraction: string) =>
      String(Number(whole ?? 0) + Number(fraction[0]) / Number(fraction[2])),
  );
}

/** Rewrites "1 lb 4 oz" as "20 oz". From 16 up, the ounces restate the pounds instead. */
function mergePoundsAndOunces(text: string): string {
  return text.replace(
    /(?<![\d.,])(\d+) ?lbs?,? *(\d+(?:\.\d+)?) ?oz/g,
    (match, pounds: string, ounces: string) =>
      Number(ounces) < OUNCES_PER_POUND
        ? `${Number(pounds) * OUNCES_PER_POUND + Number(ounces)} oz`
        : match,
  );
}

function normalizeLabel(label: string): string {
  const [firstParagraph = ''] = label.trim().split(/\n\s*\n/);
  // Without the space, NFKC turns "1½" into "11⁄2".
  const text = normalizeText(
    firstParagraph.replace(/[¼½¾]/g, ' $&').normalize('NFKC'),
  );
  const rewrittenText = applyRewrites(
    replaceFractions(text),
    NOTATION_REWRITES,
  );
  return mergePoundsAndOunces(rewrittenText);
}

/** Splits "16 oz 454 g" after each measure, unless a multiplier follows it. */
function splitAfterMeasures(text: string): string[] {
  return text
    .replace(TERM_PATTERN, (term, _number, word: string, index: number) => {
      const isMeasure = isMeasuredUnit(findPackUnit(word)?.unit ?? '');
      const isMultiplied = /^ *\*/.test(text.slice(index + term.length));
      return isMeasure && !isMultiplied ? `${term};` : term;
    })
    .split(';');
}

/** Returns NaN when `text` is malformed, or could be either a decimal or a grouped number. */
function parseAmount(text: string, unit: string): number {
  if (!NUMBER_PATTERN.test(text)) return NaN;
  const value = Number(text.replace(',', '.'));
  const isLargeUnit = unit !== 'g' && unit !== 'ml' && isMeasuredUnit(unit);
  if (isLargeUnit || !/^[1-9]\d?[.,]\d{3}$/.test(text)) return value;
  return /^\d[.,]\d\d0$/.test(text) ? Math.round(value * 1000) : NaN;
}

function parseClause(text: string): PackClause | null {
  const terms = [...text.matchAll(TERM_PATTERN)].map(
    ([, numberText = '', word = '']) => ({
      numberText,
      packUnit: findPackUnit(word),
    }),
  );
  const sizeTerm =
    terms.find(term => isMeasuredUnit(term.packUnit?.unit ?? '')) ??
    terms.at(-1);
  if (!sizeTerm?.packUnit) return null;

  const countTerms = terms.filter(term => term !== sizeTerm);
  const isProduct =
    text.split('*').length === terms.length &&
    countTerms.every(
      ({ numberText, packUnit }) =>
        /^\d+$/.test(numberText) &&
        !isMeasuredUnit(packUnit?.unit ?? '') &&
        (packUnit?.factor ?? 1) === 1,
    );
  const { unit, factor } = sizeTerm.packUnit;
  const amount = parseAmount(sizeTerm.numberText, unit) * factor;
  if (!isProduct || Number.isNaN(amount)) return null;

  const multiplier = countTerms.reduce(
    (product, term) => product * Number(term.numberText),
    1,
  );
  const liters = amount * (getConversionFactor(unit, 'L') ?? 0);
  if (multiplier > 1 && liters >= MAX_PART_LITERS) return null;
  return { multiplier, amount, unit };
}

/**
 * Returns each statement of size in `label`, without drained weights and pints.
 * Returns null when any other number in it cannot be accounted for.
 */
export function parsePackClauses(label: string): PackClause[] | null {
  const text = normalizeLabel(label);
  if (PARTIAL_AMOUNT_PATTERNS.some(pattern => pattern.test(text))) return null;
  const clauses = text
    .split(CLAUSE_SEPARATOR)
    .filter((part, index) => index === 0 || !DRAINED_WEIGHT_PATTERN.test(part))
    .flatMap(splitAfterMeasures)
    .filter(part => /\d/.test(part) && !PINT_CLAUSE_PATTERN.test(part))
    .map(parseClause);
  return clauses.every(clause => clause !== null) ? clauses : null;
}
