import { SUGGESTION_CATALOG } from '../catalog/suggestions';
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

/**
 * Returns a function that finds the value of the product that a text names. A
 * synonym, variety or brand with no value of its own takes that of its product.
 */
export function createProductRecognizer<Value>(
  valuesByName: ReadonlyMap<string, Value>,
): (text: string) => Value | undefined {
  const lexicon = copyLexicon(getCatalogLexicon(SUGGESTION_CATALOG));
  const valuesByPhrase = new Map<string, Value>();
  const valuesByProduct = new Map<Product, Value>();

  function createNamedProduct(words: string[]): Product {
    const parent = findProduct(lexicon, words.slice(-1));
    if (parent) return createVariety(parent);
    return createProduct(
      words.length > 1 ? PRECEDENCE.processed : PRECEDENCE.ingredient,
    );
  }

  valuesByName.forEach((value, name) => {
    const words = toStems(tokenizeText(name));
    const product = findProduct(lexicon, words) ?? createNamedProduct(words);
    addPhrase(lexicon, words, product);
    const phrase = words.join(' ');
    if (!valuesByPhrase.has(phrase)) valuesByPhrase.set(phrase, value);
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

  return text => {
    const words = tokenizeText(text);
    const exactValue = valuesByPhrase.get(toStems(words).join(' '));
    if (exactValue !== undefined) return exactValue;

    const match = identifyProduct(lexicon, resolveTokens(lexicon, words));
    if (!match || match.confidence < MIN_CONFIDENCE) return undefined;
    const mention = match.mentions.find(
      ({ product }) => product === match.product,
    );
    return (
      valuesByPhrase.get(mention?.words.join(' ') ?? '') ??
      findProductValue(match.product)
    );
  };
}
