import { addSpelling, type SpellingIndex } from './spellingIndex';
import { splitWords, stemWord } from './tokenizeText';
import { ABBREVIATIONS } from './vocabulary/abbreviations';
import {
  CONTRASTING_QUALIFIERS,
  DESCRIPTORS,
  GENERAL_BRANDS,
} from './vocabulary/descriptors';
import { PRODUCT_TABLES, type ProductTable } from './vocabulary/productTables';

export type Product = {
  /** The product of which this one is a variety or a brand. */
  parent: Product | null;
  /** The catalogue entry that lists this product among its aliases. */
  catalogGroup: Product | null;
  precedence: number;
  isBrand: boolean;
  isProduce: boolean;
};

/** One name of a product, as word stems. */
export type Phrase = { words: string[]; product: Product };

export type Lexicon = {
  words: Set<string>;
  spellings: SpellingIndex;
  productsByName: Map<string, Product>;
  phrasesByFirstWord: Map<string, Phrase[]>;
};

/** Dropped from names and lines alike, so "mac & cheese" equals "mac and cheese". */
export const STOP_WORDS = new Set([
  'and',
  'of',
  'the',
  'up',
  'on',
  'off',
  'for',
]);

export const DESCRIPTOR_WORDS = new Set(
  splitWords(DESCRIPTORS + GENERAL_BRANDS + CONTRASTING_QUALIFIERS).map(
    stemWord,
  ),
);

export const EXPANSIONS = new Map(
  splitWords(ABBREVIATIONS).map(pair => {
    const [abbreviation = '', expansion = ''] = pair.split('=');
    return [abbreviation, expansion.split('+').map(stemWord)];
  }),
);

function isContentWord(word: string): boolean {
  return !STOP_WORDS.has(word);
}

/** Converts the words of a product name to the stems that the lexicon stores. */
export function toStems(words: readonly string[]): string[] {
  return words.filter(isContentWord).map(stemWord);
}

export function createProduct(precedence: number, isProduce = false): Product {
  return {
    parent: null,
    catalogGroup: null,
    precedence,
    isBrand: false,
    isProduce,
  };
}

export function createVariety(parent: Product, isBrand = false): Product {
  const { precedence, isProduce } = parent;
  return { parent, catalogGroup: null, precedence, isBrand, isProduce };
}

/** Returns the most general product above `product`: cheese for cheddar. */
export function getFamily(product: Product): Product {
  return product.parent ? getFamily(product.parent) : product;
}

/** Returns how many levels `ancestor` is above `product`: 0 for itself, null if it is not above. */
export function getAncestorDistance(
  product: Product,
  ancestor: Product,
): number | null {
  let distance = 0;
  for (let node: Product | null = product; node; node = node.parent) {
    if (node === ancestor) return distance;
    distance++;
  }
  return null;
}

export function findProduct(lexicon: Lexicon, words: readonly string[]) {
  return lexicon.productsByName.get(words.join(' '));
}

export function addWord(lexicon: Lexicon, word: string): void {
  if (lexicon.words.has(word)) return;
  lexicon.words.add(word);
  addSpelling(lexicon.spellings, word);
}

/** Does nothing when `words` already names a product. */
export function addPhrase(lexicon: Lexicon, words: string[], product: Product) {
  const firstWord = words[0];
  const name = words.join(' ');
  if (firstWord === undefined || lexicon.productsByName.has(name)) return;
  lexicon.productsByName.set(name, product);
  words.forEach(word => addWord(lexicon, word));
  const phrases = lexicon.phrasesByFirstWord.get(firstWord);
  if (phrases) phrases.push({ words, product });
  else lexicon.phrasesByFirstWord.set(firstWord, [{ words, product }]);
}

/** Adds slash-separated synonyms to the product that the first one names, or else to `newProduct`. */
function addSynonyms(lexicon: Lexicon, text: string, newProduct: Product) {
  const names = text.split('/').map(name => toStems(name.trim().split(' ')));
  const product = findProduct(lexicon, names[0] ?? []) ?? newProduct;
  names.forEach(words => addPhrase(lexicon, words, product));
  return product;
}

function addProductTable(lexicon: Lexicon, table: ProductTable): void {
  for (const line of table.text.trim().split('\n')) {
    const [names = '', ...columns] = line.split('|');
    const product = addSynonyms(
      lexicon,
      names,
      createProduct(table.precedence, table.isProduce),
    );
    columns.forEach((column, columnIndex) => {
      if (column.trim() === '') return;
      for (const synonyms of column.split(',')) {
        const variety = createVariety(product, columnIndex > 0);
        variety.precedence = table.precedence;
        addSynonyms(lexicon, synonyms, variety);
      }
    });
  }
}

function copyLists<T>(lists: Map<string, T[]>): Map<string, T[]> {
  const copy = new Map<string, T[]>();
  lists.forEach((list, key) => copy.set(key, list.slice()));
  return copy;
}

/** Returns a copy that takes new words and phrases without changing `lexicon`. */
export function copyLexicon(lexicon: Lexicon): Lexicon {
  return {
    words: new Set(lexicon.words),
    spellings: copyLists(lexicon.spellings),
    productsByName: new Map(lexicon.productsByName),
    phrasesByFirstWord: copyLists(lexicon.phrasesByFirstWord),
  };
}

/** Returns a lexicon of the built-in vocabulary. */
export function createLexicon(): Lexicon {
  const lexicon: Lexicon = {
    words: new Set(),
    spellings: new Map(),
    productsByName: new Map(),
    phrasesByFirstWord: new Map(),
  };
  for (const table of PRODUCT_TABLES) addProductTable(lexicon, table);
  for (const word of DESCRIPTOR_WORDS) addWord(lexicon, word);
  return lexicon;
}
