import { normalizeText } from '../common/text';
import { type PackClause, parsePackClauses } from '../units/packLabel';
import { toUnitIdentifier } from '../units/unitNames';
import { isMeasuredUnit } from '../units/units';

export type FormName =
  'canned' | 'cooked' | 'dried' | 'dehydrated' | 'freezeDried';

/** What a name or a unit says about the packaging. */
export type Packaging = { container: string | null; size: PackClause | null };

export type FoodName = Packaging & {
  /** The name without its form, packaging and storage brand. */
  productText: string;
  form: FormName | null;
  isLowFat: boolean;
  isSugarFree: boolean;
  /** Sold without peel or bone. */
  isTrimmed: boolean;
};

export const NUMBER_TEN_CAN = '#10 can';
/** A single-portion cup of fruit or pudding. */
export const SNACK_CUP = 'snack';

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
const SNACK_CUP_PATTERN = /\b(sauce|applesauce|fruit|pudding) cups?\b/;
const NUMBER_TEN_PATTERN = /(#|\bno\.? ?|\bnumber )\s?10\b( ?(cans?|tins?)\b)?/;
const CONTAINER_PATTERN =
  /\b(cans?|tins?|jars?|box(es)?|bags?|sacks?|bottles?|jugs?|cartons?|buckets?|(super ?)?pails?|cases?|tubs?|pouch(es)?|canisters?|containers?|packs?|packets?|packages?|pkgs?|envelopes?|sachets?)\b/g;
const SIZE_PATTERN =
  /(\d+ ?[x×] ?)?(\d+ \d\/\d|\d*[.,/]?\d+)[ -]?(fl\.? ?oz|[a-z]+)/g;

/** The first match decides, so "freeze dried" precedes "dried". */
const FORM_PATTERNS: readonly [FormName, RegExp][] = [
  ['freezeDried', /\b(freeze[ -]?dr(ied|y)|fd|f\/d|mountain house)\b/g],
  ['dehydrated', /\b(dehydrated|dehyd?)\b/g],
  [
    'canned',
    /\b((home[ -])?(canned|bottled)|tinned|in (\w+ )?(syrup|juice|brine|water))\b/g,
  ],
  [
    'cooked',
    /\b(cooked|microwav(e|able)(?! popcorn)|ready[ -]to[ -]eat|ready(?= rice))\b/g,
  ],
  ['dried', /\b((sun[ -]?)?dried|dry)\b/g],
];

const LOW_FAT_PATTERN =
  /\b(light|lite|(low|reduced|non|no)[ -]?fat|fat[ -]free)\b/;
const SUGAR_FREE_PATTERN =
  /\b(diet|zero|(low|reduced|no)[ -]?(cal|calorie|carb)|sugar[ -]?(free|less))\b/;
const TRIMMED_PATTERN =
  /\b(frozen|sliced|diced|chopped|shredded|crushed|peeled|boneless|florets|chunks)\b/;

/** Sellers, packaging, cuts and uses of long-term food, which say nothing about the product. */
const STORAGE_WORD_PATTERN =
  /\b(augason( farms?)?|thrive( life)?|emergency essentials|provident pantry|honeyville|ready ?(hour|wise)|nutristore|rainy day( foods)?|walton( feed)?|wheat montana|bob'?s red mill|king arthur|gold medal|great value|member'?s mark|costco|sam'?s( club)?|lds|cannery|mylar|long[ -]term|food storage|bulk|sealed|vacuum|gallons?|gal|quarts?|pints?|dices|crumbles|for [a-z]+ing)\b/g;

const CONTAINER_SYNONYMS = new Map([
  ['pail', 'bucket'],
  ['superpail', 'bucket'],
  ['super pail', 'bucket'],
  ['sack', 'bag'],
  ['jug', 'bottle'],
  ['envelope', 'pack'],
  ['sachet', 'pack'],
]);

function findSize(text: string): PackClause | null {
  const numericText = text
    .replace(/(\d)#/g, '$1 lb')
    .replace(/\bhalf[ -](?=gal|pint|pound)/g, '0.5 ');
  const clauses = [...numericText.matchAll(SIZE_PATTERN)]
    .flatMap(([sizeText]) => parsePackClauses(sizeText) ?? [])
    .filter(clause => isMeasuredUnit(clause.unit));
  // A weight is exact, whereas a volume needs a density: "5 gal bucket, 33 lb".
  return (
    clauses.find(({ unit }) => !['fl oz', 'ml', 'L'].includes(unit)) ??
    clauses[0] ??
    null
  );
}

/** `text` must be in the form that `normalizeText` returns. */
export function parsePackaging(text: string): Packaging {
  const [, canNumber = ''] = CAN_NUMBER_PATTERN.exec(text) ?? [];
  const fluidOunces = FLUID_OUNCES_BY_CAN_NUMBER.get(canNumber);
  if (fluidOunces) return parsePackaging(`${fluidOunces} fl oz can`);
  const size = findSize(text.replace(NUMBER_TEN_PATTERN, ' '));
  if (NUMBER_TEN_PATTERN.test(text)) return { container: NUMBER_TEN_CAN, size };
  const [word] = text.match(CONTAINER_PATTERN) ?? [];
  if (!word) {
    return { container: SNACK_CUP_PATTERN.test(text) ? SNACK_CUP : null, size };
  }
  const unit = toUnitIdentifier(word);
  return { container: CONTAINER_SYNONYMS.get(unit) ?? unit, size };
}

export function parseFoodName(name: string): FoodName {
  const text = normalizeText(name);
  const productText = FORM_PATTERNS.reduce(
    (result, [, pattern]) => result.replace(pattern, ' '),
    text
      .replace(NUMBER_TEN_PATTERN, ' ')
      .replace(STORAGE_WORD_PATTERN, ' ')
      .replace(CONTAINER_PATTERN, ' '),
  );
  const [form = null] =
    FORM_PATTERNS.find(([, pattern]) => text.search(pattern) >= 0) ?? [];
  return {
    ...parsePackaging(text),
    productText,
    form,
    isLowFat: LOW_FAT_PATTERN.test(text),
    isSugarFree: SUGAR_FREE_PATTERN.test(text),
    isTrimmed: TRIMMED_PATTERN.test(text),
  };
}
