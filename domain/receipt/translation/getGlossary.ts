import { memoizeByValue } from '../../common/memoize';
import { RECEIPT_LANGUAGES } from '../vocabulary/languages';
import { createGlossary, type Glossary } from './glossary';

/** Returns null for English and for a language without product words. `language` is an ISO 639-1 code. */
export const getGlossary = memoizeByValue(
  (language: string): Glossary | null => {
    const productWords = RECEIPT_LANGUAGES[language]?.productWords;
    return productWords ? createGlossary(productWords) : null;
  },
);
