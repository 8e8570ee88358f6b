import { applyRewrites } from '../../common/text';
import { addSpelling, type SpellingIndex } from '../spellingIndex';
import {
  extractWords,
  normalizeReceiptText,
  splitWords,
} from '../tokenizeText';
import type { ProductWords } from '../vocabulary/languages/receiptLanguage';

/** A name in the glossary's language, and the English words that it stands for. */
export type Term = { words: string[]; englishWords: string[] };

export type Glossary = Pick<
  ProductWords,
  'hasCompounds' | 'headPosition' | 'rewrites'
> & {
  falseFriends: Set<string>;
  endings: string[];
  variantSpellings: string[][];
  ignoredWords: Set<string>;
  /** Every word of a term. */
  words: Set<string>;
  spellings: SpellingIndex;
  termsByFirstWord: Map<string, Term[]>;
};

const MIN_STEM_LENGTH = 3;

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
    .filter(
      ending =>
        ending === '' ||
        (text.endsWith(ending) &&
          text.length - ending.length >= MIN_STEM_LENGTH),
    )
    .map(ending => text.slice(0, text.length - ending.length))
    .filter(word => glossary.words.has(word));
}

/** Applies the language's `rewrites` to normalised text. */
export function rewriteText(glossary: Glossary | null, text: string): string {
  return applyRewrites(text, glossary?.rewrites ?? []);
}

export function tokenizeName(
  glossary: Glossary | null,
  name: string,
): string[] {
  return extractWords(rewriteText(glossary, normalizeReceiptText(name)));
}

function toTermWords(glossary: Glossary, name: string): string[] {
  return tokenizeName(glossary, name)
    .filter(word => !glossary.ignoredWords.has(word))
    .map(word => foldSpelling(glossary, word));
}

function addTerm(glossary: Glossary, term: Term, replacesTerm = false): void {
  const [firstWord] = term.words;
  if (firstWord === undefined) return;
  const terms = glossary.termsByFirstWord.get(firstWord) ?? [];
  const index = terms.findIndex(
    ({ words }) => words.join() === term.words.join(),
  );
  if (index < 0) terms.push(term);
  else if (replacesTerm) terms[index] = term;
  glossary.termsByFirstWord.set(firstWord, terms);
  for (const word of term.words) {
    if (!glossary.words.has(word)) addSpelling(glossary.spellings, word);
    glossary.words.add(word);
  }
}

/** Adds an inflected name under the glossary's base words, so that its other forms match too. */
export function addInflectedName(
  glossary: Glossary,
  name: string,
  englishWords: string[],
  replacesTerm: boolean,
): void {
  const words = toTermWords(glossary, name).map(
    word => findBaseWords(glossary, word)[0] ?? word,
  );
  addTerm(glossary, { words, englishWords }, replacesTerm);
}

export function createGlossary(productWords: ProductWords): Glossary {
  const glossary: Glossary = {
    headPosition: productWords.headPosition,
    hasCompounds: productWords.hasCompounds,
    rewrites: productWords.rewrites,
    falseFriends: new Set(splitWords(productWords.falseFriends)),
    endings: ['', ...splitWords(productWords.endings)],
    variantSpellings: splitWords(productWords.spellings).map(pair =>
      pair.split('='),
    ),
    ignoredWords: new Set(splitWords(productWords.ignored)),
    words: new Set(),
    spellings: new Map(),
    termsByFirstWord: new Map(),
  };
  for (const entry of productWords.translations.trim().split(/[|\n]/)) {
    const [englishText = '', names = ''] = entry.split(':');
    for (const name of names.split(',')) {
      addTerm(glossary, {
        words: toTermWords(glossary, name),
        englishWords: splitWords(englishText),
      });
    }
  }
  return glossary;
}
