import { splitWords } from '../tokenizeText';
import { RECEIPT_LANGUAGES } from '../vocabulary/languages';
import type { ReceiptWords } from '../vocabulary/languages/receiptLanguage';

/** Returns the words of `categories` in all languages. */
export function createWordSet(
  ...categories: (keyof ReceiptWords)[]
): ReadonlySet<string> {
  return new Set(
    Object.values(RECEIPT_LANGUAGES).flatMap(({ receiptWords }) =>
      categories.flatMap(category => {
        const text = receiptWords[category];
        return text ? splitWords(text) : [];
      }),
    ),
  );
}
