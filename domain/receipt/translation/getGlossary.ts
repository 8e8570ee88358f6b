import { memoizeByValue } from '../../common/memoize';
import { RECEIPT_LANGUAGES } from '../vocabulary/languages';
import { createGlossary, type Glossary } from './glossary';

/** Returns null for English and for a language without product words. `language` is a language tag, whose region is ignored. */
export const getGlossary = memoizeByValue(
  (language: string): Glossary | null => {
    const [code = ''] = language.split('-');
    const productWords = RECEIPT_LANGUAGES[code]?.productWords;
    return productWords ? createGlossary(productWords) : null;
  },
);
