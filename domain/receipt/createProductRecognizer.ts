import { SUGGESTION_CATALOG } from '../catalog/suggestions';
import { memoizeByValue } from '../common/memoize';
import { getCatalogLexicon } from './catalogLexicon';
import { findWrittenMentions } from './findWrittenMentions';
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
import { extractWords, tokenizeText } from './tokenizeText';
import { PRECEDENCE } from './vocabulary/productTables';

type Entry<Value> = { words: string[]; value: Value };

/** A product that a text names: the stems of its name, and its value if it has one. */
type Recognition<Value> = { words: string[]; value: Value | undefined };

/** Returns a function that finds the products that tokens name, through the vocabulary. */
function createVocabularyMatcher<Value>(
  entriesByPhrase: ReadonlyMap<string, Entry<Value>>,
): (tokens: string[]) => Recognition<Value>[] {
  const lexicon = copyLexicon(getCatalogLexicon(SUGGESTION_CATALOG));
  const valuesByProduct = new Map<Product, Value>();

  const precedenceByValue = new Map<Value, number>();

  /** A name that the vocabulary lacks has the precedence of its first synonym. */
  function createNamedProduct({ words, value }: Entry<Value>): Product {
    const parent = findProduct(lexicon, words.slice(-1));
    if (parent) return createVariety(parent);
    const minPrecedence =
      words.length > 1 ? PRECEDENCE.processed : PRECEDENCE.ingredient;
    return createProduct(
      Math.max(minPrecedence, precedenceByValue.get(value) ?? 0),
    );
  }

  entriesByPhrase.forEach(entry => {
    const { words, value } = entry;
    const product = findProduct(lexicon, words) ?? createNamedProduct(entry);
    addPhrase(lexicon, words, product);
    if (!precedenceByValue.has(value)) {
      precedenceByValue.set(value, product.precedence);
    }
  });
  // The first name of a product is its most general one: "bacon" precedes "turkey bacon".
  lexicon.productsByName.forEach((product, phrase) => {
    const entry = entriesByPhrase.get(phrase);
    const isSupply = product.precedence === PRECEDENCE.supply;
    if (entry && !isSupply && !valuesByProduct.has(product)) {
      valuesByProduct.set(product, entry.value);
    }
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

  return tokens =>
    findWrittenMentions(lexicon, resolveTokens(lexicon, tokens)).map(
      ({ words, product }) => ({
        words,
        value:
          entriesByPhrase.get(words.join(' '))?.value ??
          findProductValue(product),
      }),
    );
}

/**
 * A synonym, variety or brand with no value of its own takes that of its product.
 * The keys of `valuesByName` must be in the form that `normalizeReceiptText` returns.
 */
export function createProductRecognizer<Value>(
  valuesByName: ReadonlyMap<string, Value>,
) {
  const entriesByPhrase = new Map<string, Entry<Value>>();
  valuesByName.forEach((value, name) => {
    const words = toStems(extractWords(name));
    const phrase = words.join(' ');
    if (!entriesByPhrase.has(phrase))
      entriesByPhrase.set(phrase, { words, value });
  });
  // The vocabulary is slow to build, and a plural, a number or punctuation does not need it.
  const getMatcher = memoizeByValue(() =>
    createVocabularyMatcher(entriesByPhrase),
  );

  /** Returns the entry whose name is the whole of `text`. */
  function findEntry(text: string): Entry<Value> | undefined {
    return entriesByPhrase.get(toStems(tokenizeText(text)).join(' '));
  }

  /** Returns the products that `text` names, the head noun first. */
  function findProducts(text: string): Recognition<Value>[] {
    const entry = findEntry(text);
    return entry ? [entry] : getMatcher()(tokenizeText(text));
  }

  return { findEntry, findProducts };
}
