/** The words that say how a food is preserved, or which version of it is meant. */

import { memoizeByValue } from '../common/memoize';
import { normalizeText } from '../common/text';

export type FormName =
  | 'canned'
  | 'inJuice'
  | 'inHeavySyrup'
  | 'pickled'
  | 'cooked'
  | 'dried'
  | 'dehydrated'
  | 'freezeDried'
  | 'frozen'
  | 'fresh';

/** A version of a food with other figures and the same containers. */
export type VariantName = 'lowFat' | 'fatFree' | 'sugarFree' | 'sweetened';

/** The first match decides, so "freeze dried" precedes "dried". */
const FORM_PATTERNS: readonly [FormName, RegExp][] = [
  ['freezeDried', /\b(freeze[ -]?dr(ied|y)|fd|f\/d|mountain house)\b/g],
  ['dehydrated', /\b(dehydrated|dehy(dr?)?)\b/g],
  ['dried', /\b(dry([ -]pack(ed)?)?|oven)[ -]canned\b/g],
  [
    'pickled',
    /\b(pickled|pickle(?= beans| beets)|(?<=(beets?|peppers,|beans?|okra),? )pickles|fermented|dilly|dilled)\b/g,
  ],
  ['inHeavySyrup', /\b(in )?(heavy|hvy) syrup\b/g],
  ['inJuice', /\bin (\S+ ){0,2}(juices?|water)\b/g],
  [
    'canned',
    /\b((home[ -]?|pressure )?(canned|bottled)|tinned|jarred|in (\w+ )?(syrup|brine|broth)|(?<=[a-z][ ,(]+)((ex\.?|extra) )?(light|lite|lt) syrup)\b/g,
  ],
  [
    'cooked',
    /\b((pre-?)?cooked|browned|grilled|sauteed|microwav(e|able)(?! pop)|ready[ -]to[ -]eat|ready(?= rice))\b/g,
  ],
  // Berries are dried after washing, and then frozen.
  ['frozen', /\b(frozen|froze?|frzn?)\b/g],
  [
    'dried',
    /(?<!from )\b((sun[ -]?)?dried|dry(?![ -](roast|aged|cure|pack|(white |red )?wine|sherry|cider)))\b/g,
  ],
  ['dried', /\bevaporated(?= (apple|apricot|peach|fruit|potato|onion|veg))/g],
  ['frozen', /\b(freezer|steamable|blanched)\b/g],
  ['dehydrated', /\bdices\b/g],
  ['fresh', /\b(fresh|podded)\b/g],
];

/** "Dry goods" is not among these, as it holds raw onions and potatoes too. Neither are "#10 cans" and "Dry pack canning". */
const CATEGORY_FORM_PATTERNS: readonly [FormName, RegExp][] = [
  ['freezeDried', /\bfreeze[ -]?dr(ied|yer|ying)\b(?!.*dehydrat)/],
  ['dehydrated', /\bdehydrat(?!.*freeze[ -]?dr)/],
  ['dried', /(?<!freeze[ -])\bdried\b(?! (goods|foods?)\b)/],
  [
    'canned',
    /(?<!(10|dry|dry[ -]pack) )\b(canned|canning|cans|tinned|tins|bottled)\b/,
  ],
  ['pickled', /^(pickle[ds]|ferment)/],
  ['frozen', /\b(frozen|freezers?|freezing|deep[ -]?freeze)\b/],
];

const VARIANT_PATTERNS: readonly [VariantName, RegExp][] = [
  [
    'sugarFree',
    /\b(diet|zero|(low|reduced|no)[ -]?(cal|calorie|carb)|sugar[ -]?(free|less))\b/,
  ],
  ['fatFree', /\b(non?[ -]?fat|fat[ -]free)\b/],
  [
    'lowFat',
    /\b(light(?! syrup)|lite(?! syrup)|(low|reduced|half)[ -]?fat|part[ -]skim)\b/,
  ],
  [
    'sweetened',
    /(?<!\b(no[nt]|un)[ -])\b(sweetened|sugared|(with |w\/ ?|w |in )sugar|sugar[ -]pack|simple syr[ou]p)\b/,
  ],
];

function findFirstMatch<Name>(
  patterns: readonly [Name, RegExp][],
  text: string,
): Name | null {
  const [name = null] =
    patterns.find(([, pattern]) => text.search(pattern) >= 0) ?? [];
  return name;
}

/** `text` must be in the form that `normalizeText` returns. */
export function findFormName(text: string): FormName | null {
  return findFirstMatch(FORM_PATTERNS, text);
}

/** `text` must be in the form that `normalizeText` returns. */
export function findVariantName(text: string): VariantName | null {
  return findFirstMatch(VARIANT_PATTERNS, text);
}

/** Returns `text` without the words that name a form. */
export function removeFormWords(text: string): string {
  return FORM_PATTERNS.reduce(
    (result, [, pattern]) => result.replace(pattern, ' '),
    text,
  );
}

/** Returns the form that a category names alone: none for "Canned and dried". */
export const findCategoryFormName = memoizeByValue(
  (category: string): FormName | null => {
    const text = normalizeText(category);
    const [first, ...others] = CATEGORY_FORM_PATTERNS.filter(([, pattern]) =>
      pattern.test(text),
    );
    return first && others.length === 0 ? first[0] : null;
  },
);
