/** Interprets section labels that name a food, through the catalogue and the food table. */

import pluralize from 'pluralize';
import { findSuggestion, listSuggestions } from '../../catalog/suggestions';
import { createKeywordMap } from '../../common/keywords';
import { memoizeByValue } from '../../common/memoize';
import { LANGUAGES } from '../../language/vocabulary';
import { findExactFood } from '../../nutrition/recognizeFood';
import { isGroupLabel, toKeyword } from './labels';

/** The abbreviations and brands that are written in capitals are short: `TVP`, `SPAM`, `WD-40`. */
const MAX_ABBREVIATION_LENGTH = 4;

/** The products whose kinds are named by an ingredient, by their section labels. */
const INGREDIENT_NAMED_PRODUCTS = createKeywordMap([
  ['soup', 'soup, soups'],
  ['oil', 'oil, oils'],
  ['sauce', 'sauce, sauces'],
  ['jam', 'jam, jams'],
  ['juice', 'juice, juices'],
]);

const listWords = (text: string): string[] =>
  toKeyword(text).match(/\p{L}{3,}/gu) ?? [];

const getCatalogWords = memoizeByValue(
  () =>
    new Set(
      LANGUAGES.flatMap(language => listSuggestions(language)).flatMap(
        ({ name }) => listWords(name.replace(/\p{Lu}{2,}/gu, '')),
      ),
    ),
);

/** True when `label` has a word that is not usually in capitals, such as `MILK` or `ESSENTIALS`. */
export function isOrdinaryText(label: string): boolean {
  return listWords(label).some(
    word =>
      word.length > MAX_ABBREVIATION_LENGTH ||
      [word, pluralize.singular(word), pluralize.plural(word)].some(form =>
        getCatalogWords().has(form),
      ),
  );
}

/** Returns `White rice` for `White` and the label `RICE`. Returns `name` when the two name nothing known, or when it is complete, as `Wheat` is with `GRAINS`. */
export function expandShortName(name: string, label: string): string {
  const fullName = `${name} ${label.toLowerCase()}`;
  const food = findExactFood(fullName)?.food;
  if (!food && !findSuggestion(fullName)) return name;
  const ownFood = findExactFood(name)?.food;
  const isShortForm = !ownFood || (ownFood === food && !isGroupLabel(label));
  return isShortForm && !findSuggestion(name) ? fullName : name;
}

/** Returns the full name of a row below the section `label`: also `Tomato soup` for `Tomato` below `Soups`. */
export function completeName(name: string, label: string): string {
  const product = INGREDIENT_NAMED_PRODUCTS.get(toKeyword(label));
  const productName = `${name} ${product}`;
  return product && findExactFood(productName)
    ? productName
    : expandShortName(name, label);
}
