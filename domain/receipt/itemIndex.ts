import type { Item } from '../items/item';
import { identifyProduct } from './identifyProduct';
import {
  addPhrase,
  addWord,
  createProduct,
  DESCRIPTOR_WORDS,
  EXPANSIONS,
  findProduct,
  getFamily,
  toStems,
  type Lexicon,
  type Product,
} from './lexicon';
import { createExactToken } from './resolveTokens';

import { type Glossary, tokenizeName } from './translation/glossary';
import { translateWords } from './translation/translateName';
import { PRECEDENCE } from './vocabulary/productTables';

export type MatchableItem = Pick<Item, 'id' | 'name'> &
  Partial<
    Pick<Item, 'archived' | 'catalogKey' | 'packPrice' | 'packSize' | 'unit'>
  >;

export type IndexedItem = {
  id: string;
  product: Product;
  /** The stems of the whole name. */
  words: string[];
  /** The words that narrow the product: "apricot" in "Apricot jam". */
  qualifiers: string[];
  /** The item is on the open list. */
  isListed: boolean;
};

/** Items by product family. */
export type ItemIndex = Map<Product, IndexedItem[]>;

function getNameStems(
  glossary: Glossary | null,
  lexicon: Lexicon,
  name: string,
): string[] {
  const words = translateWords(glossary, lexicon, tokenizeName(glossary, name));
  return toStems(words).flatMap(word => EXPANSIONS.get(word) ?? word);
}

/** Makes a name that the vocabulary lacks into a product, matched by the overlap of its words. */
function addOwnProduct(lexicon: Lexicon, words: string[]) {
  const distinctiveWords = words.filter(word => !DESCRIPTOR_WORDS.has(word));
  const product = createProduct(PRECEDENCE.staple);
  addPhrase(lexicon, words, product);
  addPhrase(lexicon, distinctiveWords, product);
  // Two of three words is the smallest partial overlap above the threshold.
  if (distinctiveWords.length >= 3) {
    addPhrase(lexicon, distinctiveWords.slice(1), product);
    addPhrase(lexicon, distinctiveWords.slice(0, -1), product);
  }
  return findProduct(lexicon, words) ?? product;
}

function identifyItem(lexicon: Lexicon, id: string, words: string[]) {
  const namedProduct = findProduct(lexicon, words);
  if (namedProduct) return { id, words, product: namedProduct, qualifiers: [] };

  const identification = identifyProduct(lexicon, words.map(createExactToken));
  if (!identification) return null;
  const { product, mentions } = identification;
  const qualifiers = words.filter(
    word => !mentions.some(mention => mention.words.includes(word)),
  );
  // In "Rice semolina" the head noun is the last word, so the item is no kind of rice.
  const lastWord = words.at(-1) ?? '';
  const hasOtherHead =
    product.precedence <= PRECEDENCE.staple &&
    qualifiers.includes(lastWord) &&
    !DESCRIPTOR_WORDS.has(lastWord) &&
    !findProduct(lexicon, [lastWord]);
  if (hasOtherHead) return null;

  return { id, words, product, qualifiers };
}

/** Indexes `items`, and adds the words and products of their names to `lexicon`. */
export function indexItems(
  lexicon: Lexicon,
  items: readonly MatchableItem[],
  listedItemIds: ReadonlySet<string> = new Set(),
  glossary: Glossary | null = null,
): ItemIndex {
  const names = items.map(({ id, name }) => {
    const words = getNameStems(glossary, lexicon, name);
    // Every name is identified before any is added, so item order has no effect.
    return { id, words, knownItem: identifyItem(lexicon, id, words) };
  });

  const itemIndex: ItemIndex = new Map();
  for (const { id, words, knownItem } of names) {
    for (const word of words) addWord(lexicon, word);
    const item = {
      ...(knownItem ?? {
        id,
        words,
        product: addOwnProduct(lexicon, words),
        qualifiers: [],
      }),
      isListed: listedItemIds.has(id),
    };
    const family = getFamily(item.product);
    const familyItems = itemIndex.get(family);
    if (familyItems) familyItems.push(item);
    else itemIndex.set(family, [item]);
  }
  return itemIndex;
}
