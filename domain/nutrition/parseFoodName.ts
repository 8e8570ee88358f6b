import { memoizeByValue } from '../common/memoize';
import { applyRewrites, normalizeText, type Rewrite } from '../common/text';
import {
  findFormName,
  findVariantName,
  type FormName,
  removeFormWords,
  type VariantName,
} from './formNames';
import {
  type Packaging,
  parsePackaging,
  removePackaging,
} from './parsePackaging';

export type FoodName = Packaging & {
  /** The name without its form, packaging and storage brand. */
  productText: string;
  form: FormName | null;
  variant: VariantName | null;
  /** Of a brand that sells only dry food for long-term storage. */
  isLongTermBrand: boolean;
  /** Sold without peel or bone. */
  isTrimmed: boolean;
  /** The stated weight is without the liquid. */
  isDrained: boolean;
  isPureed: boolean;
  isInShell: boolean;
  isHomemade: boolean;
  /** Smaller than the usual piece by an unknown factor. */
  isMiniature: boolean;
};

const DRAINED_PATTERN = /\b(drained|dr\.? ?wt)\b/;
const PUREED_PATTERN = /\b(pureed?|mashed|pulp)\b/;
const IN_SHELL_PATTERN = /\b(in[ -](the )?shells?|unshelled)\b/;
const HOMEMADE_PATTERN = /\bhome[ -]?(made|canned|bottled)\b/;
const MINIATURE_PATTERN =
  /\b(mini(ature)?s?|baby|balls|(bite|fun|snack)[ -]sized?)\b/;
const TRIMMED_PATTERN =
  /\b(sliced|slices|diced|chopped|shredded|grated|crushed|peeled|pitted|boneless|(de)?boned|fill?ets?|florets|spears|crowns|chunks|cubed|cubes|halves)\b/;

/** Applied in order, to drop examples and to spell out what the recogniser would drop as numbers or single letters. */
const SPELLING_REWRITES: readonly Rewrite[] = [
  [/_/g, ' '],
  [/^(breakfast|lunch|dinner|supper|snack):/g, ''],
  [/\bb ?& ?b\b/g, 'bread and butter'],
  [/\bb ?& ?m\b/g, 'boston'],
  [/ (e\.?g\b|such as\b).*/, ''],
  [/\b([a-z])\.([a-z])\b\.?/g, '$1$2'],
  [/\bt[ -](?=bone)/g, 't'],
  [/\bv-?8\b/g, 'vegetable juice'],
  [/\bpowered\b/g, 'powdered'],
  [/\bpb2\b/g, 'peanut powder'],
  [/\bb\/s\b/g, 'boneless'],
  [/\b9\d ?(\/ ?\d+|%)|\b(5|7|10) ?%( fat)?/g, 'lean'],
];

const LONG_TERM_BRAND_PATTERN =
  /\b(augason( farms?)?|thrive(?! market)( life)?|emergency essentials|provident pantry|ready ?(hour|wise)|nutristore)\b/g;
/** Brands and shops that say nothing about the form. The recogniser would take a word of some for a food. */
const OTHER_BRAND_PATTERN =
  /\b(black cat|crown prince|chicken of the sea(?= [a-z])|bumble ?bee(?= [a-z])|bar[ -]s|wheat montana|bob'?s red mill|king arthur|gold medal|great value|member'?s mark|trader joe'?s?|costco|sam'?s( club)?|honeyville|thrive market|rainy day( foods)?|walton( feed)?|lds|cannery)\b/g;
/** The origin, state, cut and use of a food, which say nothing about the product. */
const REMARK_PATTERN =
  /\b(mylar|long[ -]term|food storage|bulk|sealed|vacuum|home ?(made|grown)|(un)?opened|left ?overs?|misc(ellaneous)?|various|varieties|types?|kinds|kind(?= of)|products?|halved|quartered|shelf[ -]stable|pop[ -]top|(for|(left )?from|that|which|we|(?<!store[ -])bought|to(?= (grind|ripen))) [a-z'\d ]+)\b/g;

export const parseFoodName = memoizeByValue((name: string): FoodName => {
  const text = applyRewrites(normalizeText(name), SPELLING_REWRITES);
  const productText = [
    LONG_TERM_BRAND_PATTERN,
    OTHER_BRAND_PATTERN,
    REMARK_PATTERN,
  ].reduce(
    (result, pattern) => result.replace(pattern, ' '),
    removeFormWords(removePackaging(text)),
  );
  return {
    ...parsePackaging(text),
    productText,
    form: findFormName(text),
    variant: findVariantName(text),
    isLongTermBrand: text.search(LONG_TERM_BRAND_PATTERN) >= 0,
    isTrimmed: TRIMMED_PATTERN.test(text),
    isDrained: DRAINED_PATTERN.test(text),
    isPureed: PUREED_PATTERN.test(text),
    isInShell: IN_SHELL_PATTERN.test(text),
    isHomemade: HOMEMADE_PATTERN.test(text),
    isMiniature: MINIATURE_PATTERN.test(text),
  };
});
