import { weakMapMemoize } from 'reselect';
import type { Suggestion } from '../catalog/suggestions';
import {
  addPhrase,
  createLexicon,
  createProduct,
  createVariety,
  findProduct,
  toStems,
  type Lexicon,
  type Product,
} from './lexicon';
import { tokenizeText } from './tokenizeText';
import { PRECEDENCE } from './vocabulary/productTables';

/** Returns the product that the longest proper suffix of `words` names. */
function findSuffixProduct(lexicon: Lexicon, words: readonly string[]) {
  for (let index = 1; index < words.length; index++) {
    const product = findProduct(lexicon, words.slice(index));
    if (product) return product;
  }
  return undefined;
}

/** "Brown rice" becomes a variety of rice. "Nappy cream" is a supply, so it is no variety of cream. */
function addEntryName(lexicon: Lexicon, suggestion: Suggestion): Product {
  const words = toStems(tokenizeText(suggestion.name));
  const knownProduct = findProduct(lexicon, words);
  if (knownProduct) return knownProduct;

  const isSupply = suggestion.kind === 'supply';
  const parent = findSuffixProduct(lexicon, words);
  const product =
    parent && isSupply === (parent.precedence === PRECEDENCE.supply)
      ? createVariety(parent)
      : createProduct(isSupply ? PRECEDENCE.supply : PRECEDENCE.processed);
  addPhrase(lexicon, words, product);
  return product;
}

function addAlias(lexicon: Lexicon, alias: string, product: Product): void {
  const words = toStems(alias.replace("'", '').split(' '));
  const knownProduct = findProduct(lexicon, words);
  if (knownProduct) {
    if (knownProduct !== product) knownProduct.catalogGroup = product;
  } else if (findSuffixProduct(lexicon, words) !== product) {
    // An alias that ends in the product's name, such as "strawberry jam", is
    // left out, so that its first word still tells it from "apricot jam".
    addPhrase(lexicon, words, product);
  }
}

/** Returns the built-in vocabulary with the names and aliases of `catalog`. The result is shared, so callers extend a copy. */
export const getCatalogLexicon = weakMapMemoize(
  (catalog: readonly Suggestion[]): Lexicon => {
    const lexicon = createLexicon();
    const entries = catalog.map(suggestion => ({
      aliases: suggestion.aliases,
      product: addEntryName(lexicon, suggestion),
    }));
    for (const { aliases, product } of entries) {
      for (const alias of aliases) addAlias(lexicon, alias, product);
    }
    return lexicon;
  },
);
