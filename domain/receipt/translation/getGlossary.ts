import { SUGGESTION_CATALOG } from '../../catalog/suggestions';
import { memoizeByValue } from '../../common/memoize';
import { getCatalogTerms, type Language } from '../../language/vocabulary';
import { tokenizeText } from '../tokenizeText';
import { RECEIPT_LANGUAGES } from '../vocabulary/languages';
import { addInflectedName, createGlossary, type Glossary } from './glossary';

/**
 * Returns null for a language without product words, such as English. Of equal
 * terms, a catalogue name wins, then a listed translation, then a catalogue alias.
 */
export const getGlossary = memoizeByValue(
  (language: Language): Glossary | null => {
    const productWords = RECEIPT_LANGUAGES[language]?.productWords;
    if (!productWords) return null;

    const glossary = createGlossary(productWords);
    for (const { key, name } of SUGGESTION_CATALOG) {
      getCatalogTerms(language, key).forEach((term, index) =>
        addInflectedName(glossary, term, tokenizeText(name), index === 0),
      );
    }
    return glossary;
  },
);
