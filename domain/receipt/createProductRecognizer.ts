import { SUGGESTION_CATALOG } from '../catalog/suggestions';
import { memoizeByValue } from '../common/memoize';
import { getCatalogLexicon } from './catalogLexicon';
import { identifyProduct } from './identifyProduct';
import {
  addPhrase,
  copyLexicon,
  createProduct,
  createVariety,
  findProduct,
  toStems,
  type Product,
} from './lexicon';
import { resolveTokens } from './resolveTokens';
import { tokenizeText } from './tokenizeText';
import { PRECEDENCE } from './vocabulary/productTables';

const MIN_CONFIDENCE = 0.6;

type Entry<Value> = { words: string[]; value: Value };

/** Returns a function that finds the value of the product that tokens name, through the vocabulary. */
function createVocabularyMatcher<Value>(
  entriesByPhrase: ReadonlyMap<string, Entry<Value>>,
): (tokens: string[]) => Value | undefined {
  const lexicon = copyLexicon(getCatalogLexicon(SUGGESTION_CATALOG));
  const valuesByProduct = new Map<Product, Value>();

  function createNamedProduct(words: string[]): Product {
    const parent = findProduct(lexicon, words.slice(-1));
    if (parent) return createVariety(parent);
    return createProduct(
      words.length > 1 ? PRECEDENCE.processed : PRECEDENCE.ingredient,
    );
  }

  entriesByPhrase.forEach(({ words, value }) => {
    const product = findProduct(lexicon, words) ?? createNamedProduct(words);
    addPhrase(lexicon, words, product);
    if (!valuesByProduct.has(product)) valuesByProduct.set(product, value);
  });

  function findProductValue(product: Product | null): Value | undefined {
    if (!product) return undefined;
    const { catalogGroup, parent } = product;
    return (
      valuesByProduct.get(product) ??
      (catalogGroup ? valuesByProduct.get(catalogGroup) : undefined) ??
      findProductValue(parent)
    );
  }

  return tokens => {
    const match = identifyProduct(lexicon, resolveTokens(lexicon, tokens));
    if (!match || match.confidence < MIN_CONFIDENCE) return undefined;
    const mention = match.mentions.find(
      ({ product }) => product === match.product,
    );
    return (
      entriesByPhrase.get(mention?.words.join(' ') ?? '')?.value ??
      findProductValue(match.product)
    );
  };
}

/**
 * Returns a function that finds the value of the product that a text names. A
 * synonym, variety or brand with no value of its own takes that of its product.
 */
export function createProductRecognizer<Value>(
  valuesByName: ReadonlyMap<string, Value>,
): (text: string) => Value | undefined {
  const entriesByPhrase = new Map<string, Entry<Value>>();
  valuesByName.forEach((value, name) => {
    const words = toStems(tokenizeText(name));
    const phrase = words.join(' ');
    if (!entriesByPhrase.has(phrase))
      entriesByPhrase.set(phrase, { words, value });
  });
  // The vocabulary is slow to build, and a plural, a number or punctuation does not need it.
  const getMatcher = memoizeByValue(() =>
    createVocabularyMatcher(entriesByPhrase),
  );

  return text => {
    const tokens = tokenizeText(text);
    const entry = entriesByPhrase.get(toStems(tokens).join(' '));
    return entry ? entry.value : getMatcher()(tokens);
  };
}
