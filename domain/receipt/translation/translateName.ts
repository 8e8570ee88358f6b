import { MIN_CERTAIN_SIMILARITY } from '../findMentions';
import { type Lexicon, toStems } from '../lexicon';
import { GRAMMAR_WORDS, resolveTokens, type Token } from '../resolveTokens';
import { MIN_SIMILARITY_LEAD, WEAK_SIMILARITY } from '../spellingIndex';
import { stemWord } from '../tokenizeText';
import type { Glossary, Term } from './glossary';
import { type Reading, readWord } from './readWord';

type TermMatch = Term & { similarity: number };

/** One term in English, or one word that the glossary lacks, whose `similarity` is null. */
type NamePart = { words: string[]; similarity: number | null };

/** Returns the mean similarity of `term` to the first of `readings`, or 0 when they do not spell it. */
function scoreTerm({ words }: Term, readings: readonly Reading[]): number {
  let similaritySum = 0;
  for (const [index, word] of words.entries()) {
    const candidate = readings[index]?.candidates.find(
      other => other.word === word,
    );
    if (!candidate) return 0;
    similaritySum += candidate.similarity;
  }
  return similaritySum / words.length;
}

/** Returns the longest term that `readings` start with, unless an abbreviation fits another as well. */
function findTerm(
  glossary: Glossary,
  readings: readonly Reading[],
): TermMatch | null {
  const [best, ...others] = (readings[0]?.candidates ?? [])
    .flatMap(({ word }) => glossary.termsByFirstWord.get(word) ?? [])
    .map(term => ({ ...term, similarity: scoreTerm(term, readings) }))
    .filter(match => match.similarity > WEAK_SIMILARITY)
    .sort(
      (left, right) =>
        right.words.length - left.words.length ||
        right.similarity - left.similarity,
    );
  if (!best || best.similarity === 1) return best ?? null;
  const hasConflict = others.some(
    other =>
      other.words.length === best.words.length &&
      other.similarity > best.similarity - MIN_SIMILARITY_LEAD &&
      other.englishWords.join() !== best.englishWords.join(),
  );
  return hasConflict ? null : best;
}

/** Puts each head noun last, as in English: "huile olive" becomes "olive oil". A preposition keeps its position. */
function moveHeadsLast(parts: readonly NamePart[]): NamePart[] {
  const ordered: NamePart[] = [];
  let phraseStart = 0;
  for (const part of parts) {
    if (GRAMMAR_WORDS.has(part.words.join(' '))) {
      phraseStart = ordered.push(part);
    } else ordered.splice(phraseStart, 0, part);
  }
  return ordered;
}

function translateParts(
  glossary: Glossary,
  lexicon: Lexicon,
  words: readonly string[],
): NamePart[] {
  const readings = words
    .filter(word => !glossary.ignoredWords.has(word))
    .flatMap(word =>
      readWord(glossary, word, lexicon.words.has(stemWord(word))),
    );
  const parts: NamePart[] = [];
  while (readings.length > 0) {
    const match = findTerm(glossary, readings);
    const [reading] = readings.splice(0, match?.words.length ?? 1);
    parts.push(
      match
        ? { words: match.englishWords, similarity: match.similarity }
        : { words: [reading?.text ?? ''], similarity: null },
    );
  }
  if (glossary.headPosition === 'first') return moveHeadsLast(parts);
  // A head noun would be part of the compound, so a separate unknown word only describes it.
  const isUnknown = ({ words: [word = ''], similarity }: NamePart) =>
    glossary.hasCompounds &&
    similarity === null &&
    !lexicon.words.has(stemWord(word));
  return [
    ...parts.filter(isUnknown),
    ...parts.filter(part => !isUnknown(part)),
  ];
}

function isTranslated(parts: readonly NamePart[]): boolean {
  return parts.some(part => part.similarity !== null);
}

/** Returns `words` in English. Those that the glossary lacks stay as they are. */
export function translateWords(
  glossary: Glossary | null,
  lexicon: Lexicon,
  words: string[],
): string[] {
  const parts = glossary ? translateParts(glossary, lexicon, words) : [];
  return isTranslated(parts) ? parts.flatMap(part => part.words) : words;
}

/** A word that the glossary lacks may be a brand or part of an item's name, but a loose likeness to English is chance. */
function resolveUntranslatedWords(lexicon: Lexicon, words: string[]): Token[] {
  return resolveTokens(lexicon, words).map(({ text, candidates }) => ({
    text,
    candidates: candidates.filter(
      ({ similarity }) => similarity >= MIN_CERTAIN_SIMILARITY,
    ),
  }));
}

/** As `resolveTokens`, for the words of a line in the glossary's language. Returns null when the line has none of its terms. */
export function translateTokens(
  glossary: Glossary,
  lexicon: Lexicon,
  words: readonly string[],
): Token[] | null {
  const parts = translateParts(glossary, lexicon, words);
  if (!isTranslated(parts)) return null;
  return parts.flatMap(({ words: partWords, similarity }) =>
    similarity === null
      ? resolveUntranslatedWords(lexicon, partWords)
      : toStems(partWords).map(word => ({
          text: word,
          candidates: [{ word, similarity }],
        })),
  );
}
