import { memoizeByValue } from '../common/memoize';
import { applyRewrites, type Rewrite } from '../common/text';
import { type PackClause, parsePackClauses } from '../units/packLabel';
import { toUnitIdentifier } from '../units/unitNames';
import { isMeasuredUnit } from '../units/units';
import { NUMBER_TEN_CAN, SNACK_CUP } from './containerSizes';

export type SizeClass = 'singleServing' | 'small' | 'large';

/** What a name or a unit says about the packaging. */
export type Packaging = {
  /** `#10 can` for a case of them too. */
  container: string | null;
  isCase: boolean;
  /** Filled by an unknown part, as in "half bucket". */
  isPartlyFilled: boolean;
  size: PackClause | null;
  /** The number of parts in a multipack: 12 for "case of 12". */
  partCount: number | null;
  sizeClass: SizeClass | null;
};

/** Volumes from the American Can Company's "A Guide to Common Can Sizes". */
const FLUID_OUNCES_BY_CAN_NUMBER = new Map([
  ['300', 13.5],
  ['303', 15],
  ['2', 18],
  ['2.5', 26],
  ['2 1/2', 26],
]);
const CAN_NUMBER_PATTERN =
  /(?:#|\bno\.? ?)(30[03]|2(?:\.5| 1\/2)?) ?(?:cans?|tins?)\b/;
const SNACK_CUP_PATTERN =
  /\b(sauce|applesauce|fruit|pudding|jell-?o|yogh?urt|peach|pear|snack) cups?\b/;
const NUMBER_TEN_PATTERN = /(#|\bno\.? ?|\bnumber )\s?10\b( ?(cans?|tins?)\b)?/;
const CONTAINER_PATTERN =
  /(?<![a-z])(cans?|tins?|jars?|box(es)?|bags?|baggies|sacks?|bottles?|btls?|jugs?|cartons?|ctns?|bx|buckets?|bkts?|(super ?)?pails?|cases?|flats(?! )|flats?(?= of)|tubs?|pottles?|punnets?|tetras?|pouch(es)?|canisters?|containers?|(multi)?packs?|packets?|packages?|pks?|pkgs?|pkts?|envelopes?|sachets?)\b/g;
const SIZE_PATTERN =
  /(\d+ ?[x×] ?)?(\d+ \d\/\d|\d*[.,/]?\d+)[ -]?(fl\.? ?oz|lbs?\.? \d+ ?oz|[a-z]+)/g;
/** The sizes of preserving jars and freezer bags, which need no number: "quart jars". */
const VOLUME_PATTERN =
  /(?:(?:(\d+)[ -])?(\d+)\/(\d+)|(\d*\.?\d+))?[ -]?(?<![a-z])(pints?|pts?|quarts?|qts?|gallons?|gals?|(?<=\d[ -]?)c(?:ups?)?)\b/;
const PART_COUNT_PATTERN =
  /(\d+)[ -]?(?:ct|count|pk|packs?|cans|tins|jars|(?:\/|per )(?:case|box|pack))\b|\b(?:case|box|pack|package|bag|flat|tray)s?(?: of | ?\(|\/)(\d+)(?=[),]| ?\(|$| +(?:can|tin|jar|bar|box|bottle|pack|pouch))/;
/** The word must precede a container, as "small red beans" come in the usual can. */
const SIZE_CLASS_PATTERN =
  /\b(?:(large|lg|big)|small|sm|mini|little)(?:[ -]sized?)? (?=cans?|tins?|jar|box|bag|bottle|carton|tub|pouch|container|p(?:ac)?k|sachet|head|bucket|pail)/;
const SINGLE_SERVING_PATTERN =
  /\b(individual|single[ -](serv(e|ings?)|use)|(snack|fun)[ -]sized?|snack[ -]packs?)\b/;
const CASE_PATTERN = /\b(cases?|flats?(?= of|$))\b/;
const PARTLY_FILLED_PATTERN =
  /\b(partial(?! to)|partially|empty)\b|(\bhalf|\bpart|(?<!\d )\b[1-3]\/[2-4])[ -](a )?(full\b|used\b|#10|(can|tin|jar|box|bag|sack|bottle|bucket|pail|case|tub)(e?s)?\b)/;

/** Applied in order, to give each amount in digits. */
const AMOUNT_REWRITES: readonly Rewrite[] = [
  [/(\d) ?#(?!\d)/g, '$1 lb'],
  [/^(?=(lb|pound|kg|kilo|lit(er|re)) [a-z])/g, '1 '],
  [/½/g, ' 1/2'],
  // A case of 24 cans of 8 oz is labelled "24/8 oz" or "8 oz × 24".
  [/\b(6|8|12|24|48)\/([\d.]+ ?oz)/g, '$2 $1/case'],
  [/(?<=\d ?(?:fl oz|oz|lb|k?g|m?l)) ?[x×] ?(\d+)$/g, ' $1/case'],
  [/\b1\/3(?= ?(lb|pound))/g, '0.33'],
  [/\bjelly (?=jars?)/g, '0.5 pint '],
  [/\bhalf[ -]?(?:a )?(?=gal|pint|pt|pound|lb)/g, '0.5 '],
  [/\bquarter[ -](?=pint|pound|lb)/g, '0.25 '],
];
const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORD_PATTERN = new RegExp(
  `(?<![a-z-])(${NUMBER_WORDS.join('|')})(?=[ -](pack|pound|lb|ounce|oz|gal|quart|cup|lit|kilo))`,
  'g',
);

const CONTAINER_SYNONYMS = new Map([
  ['pail', 'bucket'],
  ['superpail', 'bucket'],
  ['super pail', 'bucket'],
  ['flat', 'case'],
  ['multipack', 'pack'],
  ['pottle', 'tub'],
  ['punnet', 'pack'],
  ['tetra', 'carton'],
  ['sack', 'bag'],
  ['baggy', 'bag'],
  ['jug', 'bottle'],
  ['ctn', 'carton'],
  ['bx', 'box'],
  ['bkt', 'bucket'],
  ['envelope', 'pack'],
  ['sachet', 'pack'],
]);

function rewriteAmounts(text: string): string {
  const digitText = text.replace(NUMBER_WORD_PATTERN, word =>
    String(NUMBER_WORDS.indexOf(word) + 1),
  );
  return applyRewrites(digitText, AMOUNT_REWRITES);
}

function findVolume(text: string): PackClause | null {
  const [, whole = 0, numerator, denominator, decimal = 1, word] =
    VOLUME_PATTERN.exec(text) ?? [];
  if (!word) return null;
  const amount = numerator
    ? Number(whole) + Number(numerator) / Number(denominator)
    : Number(decimal);
  const unit = word === 'c' ? 'cup' : toUnitIdentifier(word);
  return amount > 0 && amount < Infinity
    ? { multiplier: 1, amount, unit }
    : null;
}

function findSize(text: string): PackClause | null {
  const clauses = [...text.matchAll(SIZE_PATTERN)]
    .flatMap(([sizeText]) => parsePackClauses(sizeText) ?? [])
    .filter(clause => isMeasuredUnit(clause.unit));
  // A weight is exact, whereas a volume needs a density: "5 gal bucket, 33 lb".
  return (
    clauses.find(({ unit }) => !['fl oz', 'ml', 'L'].includes(unit)) ??
    clauses.find(({ multiplier }) => multiplier > 1) ??
    findVolume(text) ??
    clauses[0] ??
    null
  );
}

function findContainer(text: string): string | null {
  if (NUMBER_TEN_PATTERN.test(text)) return NUMBER_TEN_CAN;
  const [word] = text.match(CONTAINER_PATTERN) ?? [];
  if (!word) return SNACK_CUP_PATTERN.test(text) ? SNACK_CUP : null;
  const unit = toUnitIdentifier(word);
  return CONTAINER_SYNONYMS.get(unit) ?? unit;
}

function findSizeClass(text: string): SizeClass | null {
  if (SINGLE_SERVING_PATTERN.test(text)) return 'singleServing';
  const match = SIZE_CLASS_PATTERN.exec(text);
  return match && (match[1] ? 'large' : 'small');
}

/** `text` must be in the form that `normalizeText` returns. */
export const parsePackaging = memoizeByValue((text: string): Packaging => {
  const [, canNumber = ''] = CAN_NUMBER_PATTERN.exec(text) ?? [];
  const fluidOunces = FLUID_OUNCES_BY_CAN_NUMBER.get(canNumber);
  if (fluidOunces) return parsePackaging(`${fluidOunces} fl oz can`);
  const numericText = rewriteAmounts(text.replace(NUMBER_TEN_PATTERN, ' can'));
  const [, leadingCount, trailingCount] =
    PART_COUNT_PATTERN.exec(numericText) ?? [];
  return {
    container: findContainer(text),
    isCase: CASE_PATTERN.test(text),
    isPartlyFilled: PARTLY_FILLED_PATTERN.test(text),
    size: findSize(numericText),
    partCount: Number(leadingCount ?? trailingCount) || null,
    sizeClass: findSizeClass(text),
  };
});

/** Returns `text` without its containers and their volumes. */
export function removePackaging(text: string): string {
  return text
    .replace(NUMBER_TEN_PATTERN, ' ')
    .replace(/\b(half[ -])?(gallons?|gal|quarts?|qts?|pints?|pts?)\b/g, ' ')
    .replace(CONTAINER_PATTERN, ' ');
}
