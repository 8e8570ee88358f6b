import { SUGGESTION_CATALOG } from '../../catalog/suggestions';
import { memoizeByValue } from '../../common/memoize';
import { getCatalogTerms, type Language } from '../../language/vocabulary';
import { tokenizeText } from '../tokenizeText';
import { RECEIPT_LANGUAGES } from '../vocabulary/languages';
import {
  addTerm,
  addTranslations,
  createGlossary,
  type Glossary,
} from './glossary';

/**
 * Returns null for a language without product words, such as English. Of equal
 * terms, a catalogue name wins, then a listed translation, then a catalogue alias.
 */
export const getGlossary = memoizeByValue(
  (language: Language): Glossary | null => {
    const productWords = RECEIPT_LANGUAGES[language]?.productWords;
    if (!productWords) return null;

    const glossary = createGlossary(productWords);
    const entries = SUGGESTION_CATALOG.map(({ key, name }) => ({
      terms: getCatalogTerms(language, key),
      englishWords: tokenizeText(name),
    }));
    for (const {
      terms: [name = ''],
      englishWords,
    } of entries) {
      addTerm(glossary, name, englishWords);
    }
    addTranslations(glossary, productWords.translations);
    for (const { terms, englishWords } of entries) {
      for (const term of terms) addTerm(glossary, term, englishWords);
    }
    return glossary;
  },
);
