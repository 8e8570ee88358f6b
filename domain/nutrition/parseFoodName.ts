import { memoizeByValue } from '../common/memoize';
import { applyRewrites, normalizeText, type Rewrite } from '../common/text';
import {
  type Packaging,
  parsePackaging,
  removePackaging,
} from './parsePackaging';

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

export type FoodName = Packaging & {
  /** The name without its form, packaging and storage brand. */
  productText: string;
  form: FormName | null;
  isLowFat: boolean;
  isSugarFree: boolean;
  /** Sold without peel or bone. */
  isTrimmed: boolean;
  isInShell: boolean;
  isHomemade: boolean;
  /** Smaller than the usual piece by an unknown factor. */
  isMiniature: boolean;
};

/** The first match decides, so "freeze dried" precedes "dried". */
const FORM_PATTERNS: readonly [FormName, RegExp][] = [
  ['freezeDried', /\b(freeze[ -]?dr(ied|y)|fd|f\/d|mountain house)\b/g],
  ['dehydrated', /\b(dehydrated|dehy(dr?)?)\b/g],
  ['dried', /\b(dry([ -]pack(ed)?)?|oven)[ -]canned\b/g],
  ['pickled', /\b(pickled|pickle(?= beans| beets)|fermented|dilly|dilled)\b/g],
  ['inHeavySyrup', /\b(in )?(heavy|hvy) syrup\b/g],
  ['inJuice', /\bin (\S+ ){0,2}(juices?|water)\b/g],
  [
    'canned',
    /\b((home[ -]?|pressure )?(canned|bottled)|tinned|jarred|in (\w+ )?(syrup|brine)|(?<=, )(light|lite|lt) syrup)\b/g,
  ],
  [
    'cooked',
    /\b((pre-?)?cooked|browned|grilled|sauteed|microwav(e|able)(?! popcorn)|ready[ -]to[ -]eat|ready(?= rice))\b/g,
  ],
  // Berries are dried after washing, and then frozen.
  ['frozen', /\b(frozen|froze?|frzn?)\b/g],
  ['dried', /\b((sun[ -]?)?dried|dry(?![ -](roast|aged|cure|pack)))\b/g],
  ['frozen', /\b(freezer|steamable|blanched)\b/g],
  ['fresh', /\b(fresh|podded)\b/g],
];

/** "Dry goods" is not among these, as it holds raw onions and potatoes too. Neither are "#10 cans" and "Dry pack canning". */
const CATEGORY_FORM_PATTERNS: readonly [FormName, RegExp][] = [
  ['freezeDried', /\bfreeze[ -]?dried\b/],
  ['dehydrated', /\bdehydrat/],
  ['dried', /(?<!freeze[ -])\bdried\b(?! (goods|foods?)\b)/],
  [
    'canned',
    /(?<!(10|dry|dry[ -]pack) )\b(canned|canning|cans|tinned|tins|bottled)\b/,
  ],
  ['frozen', /\b(frozen|freezers?|freezing)\b/],
];

const LOW_FAT_PATTERN =
  /\b(light|lite|(low|reduced|non|no)[ -]?fat|fat[ -]free)\b/;
const SUGAR_FREE_PATTERN =
  /\b(diet|zero|(low|reduced|no)[ -]?(cal|calorie|carb)|sugar[ -]?(free|less))\b/;
const IN_SHELL_PATTERN = /\b(in[ -](the )?shells?|unshelled)\b/;
const HOMEMADE_PATTERN = /\bhome[ -]?(made|canned|bottled)\b/;
const MINIATURE_PATTERN =
  /\b(mini(ature)?s?|baby|balls|(bite|fun|snack)[ -]sized?)\b/;
const TRIMMED_PATTERN =
  /\b(sliced|slices|diced|chopped|shredded|grated|crushed|peeled|pitted|boneless|florets|crowns|chunks|cubed|cubes|halves|pureed?|mashed)\b/;

/** Applied in order, to drop examples and to spell out what the recogniser would drop as numbers or single letters. */
const SPELLING_REWRITES: readonly Rewrite[] = [
  [/_/g, ' '],
  [/ (e\.?g\b|such as\b).*/, ''],
  [/\b([a-z])\.([a-z])\b\.?/g, '$1$2'],
  [/\bt[ -](?=bone)/g, 't'],
  [/\bv-?8\b/g, 'vegetable juice'],
  [/\bb\/s\b/g, 'boneless'],
  [/\b9\d ?(\/ ?\d+|%)|\b(5|7|10) ?%( fat)?/g, 'lean'],
];

/** Sellers of long-term food. */
const STORAGE_BRAND_PATTERN =
  /\b(augason( farms?)?|thrive( life)?|emergency essentials|provident pantry|honeyville|ready ?(hour|wise)|nutristore|rainy day( foods)?|walton( feed)?|wheat montana|bob'?s red mill|king arthur|gold medal|great value|member'?s mark|trader joe'?s?|costco|sam'?s( club)?|lds|cannery)\b/g;
/** The origin, state, cut and use of a food, which say nothing about the product. */
const REMARK_PATTERN =
  /\b(mylar|long[ -]term|food storage|bulk|sealed|vacuum|home ?(made|grown)|(un)?opened|left ?overs?|misc(ellaneous)?|various|varieties|types?|kinds?|products?|pieces|dices|crumbles|halved|quartered|(for|from|that|which) [a-z' ]+)\b/g;

/** `text` must be in the form that `normalizeText` returns. */
export function findFormName(text: string): FormName | null {
  const [form = null] =
    FORM_PATTERNS.find(([, pattern]) => text.search(pattern) >= 0) ?? [];
  return form;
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

export function parseFoodName(name: string): FoodName {
  const text = applyRewrites(normalizeText(name), SPELLING_REWRITES);
  const productText = [
    ...FORM_PATTERNS.map(([, pattern]) => pattern),
    STORAGE_BRAND_PATTERN,
    REMARK_PATTERN,
  ].reduce(
    (result, pattern) => result.replace(pattern, ' '),
    removePackaging(text),
  );
  return {
    ...parsePackaging(text),
    productText,
    form: findFormName(text),
    isLowFat: LOW_FAT_PATTERN.test(text),
    isSugarFree: SUGAR_FREE_PATTERN.test(text),
    isTrimmed: TRIMMED_PATTERN.test(text),
    isInShell: IN_SHELL_PATTERN.test(text),
    isHomemade: HOMEMADE_PATTERN.test(text),
    isMiniature: MINIATURE_PATTERN.test(text),
  };
}
