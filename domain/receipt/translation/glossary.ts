import { addSpelling, type SpellingIndex } from '../spellingIndex';
import { splitWords, tokenizeText } from '../tokenizeText';
import type { ProductWords } from '../vocabulary/languages/receiptLanguage';

/** A name in the glossary's language, and the English words that it stands for. */
export type Term = { words: string[]; englishWords: string[] };

export type Glossary = Pick<ProductWords, 'hasCompounds' | 'headPosition'> & {
  endings: string[];
  variantSpellings: string[][];
  ignoredWords: Set<string>;
  /** Every word of a term. */
  words: Set<string>;
  spellings: SpellingIndex;
  /** The longest term is first. */
  termsByFirstWord: Map<string, Term[]>;
};

/** Returns `word` in the one spelling that the glossary stores: "kase" for "kaese". */
export function foldSpelling(glossary: Glossary, word: string): string {
  return glossary.variantSpellings.reduce(
    (text, [variant = '', letters = '']) => text.split(variant).join(letters),
    word,
  );
}

/** Returns the glossary words of which `text` is a form, the closest first. */
export function findBaseWords(glossary: Glossary, text: string): string[] {
  return glossary.endings
    .filter(ending => text.endsWith(ending))
    .map(ending => text.slice(0, text.length - ending.length))
    .filter(word => glossary.words.has(word));
}

/** Does nothing when `name` is already a term. */
export function addTerm(
  glossary: Glossary,
  name: string,
  englishWords: string[],
): void {
  const words = tokenizeText(name)
    .filter(word => !glossary.ignoredWords.has(word))
    .map(word => foldSpelling(glossary, word));
  const [firstWord] = words;
  if (firstWord === undefined) return;
  const terms = glossary.termsByFirstWord.get(firstWord) ?? [];
  if (terms.some(term => term.words.join() === words.join())) return;
  terms.push({ words, englishWords });
  terms.sort((left, right) => right.words.length - left.words.length);
  glossary.termsByFirstWord.set(firstWord, terms);
  for (const word of words) {
    if (!glossary.words.has(word)) addSpelling(glossary.spellings, word);
    glossary.words.add(word);
  }
}

/** Returns a glossary with the language's rules and no terms. */
export function createGlossary(productWords: ProductWords): Glossary {
  return {
    headPosition: productWords.headPosition,
    hasCompounds: productWords.hasCompounds,
    endings: ['', ...splitWords(productWords.endings)],
    variantSpellings: splitWords(productWords.spellings).map(pair =>
      pair.split('='),
    ),
    ignoredWords: new Set(splitWords(productWords.ignored)),
    words: new Set(),
    spellings: new Map(),
    termsByFirstWord: new Map(),
  };
}

/** `translations` has the format of that field of `ProductWords`. */
export function addTranslations(
  glossary: Glossary,
  translations: string,
): void {
  for (const entry of translations.trim().split(/[|\n]/)) {
    const [englishText = '', names = ''] = entry.split(':');
    for (const name of names.split(',')) {
      addTerm(glossary, name, splitWords(englishText));
    }
  }
}
