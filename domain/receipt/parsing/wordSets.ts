import { splitWords } from '../tokenizeText';
import { RECEIPT_WORDS, type ReceiptWords } from '../vocabulary/receiptWords';

/** Returns the words of `categories` in all languages. */
export function createWordSet(
  ...categories: (keyof ReceiptWords)[]
): ReadonlySet<string> {
  return new Set(
    Object.values(RECEIPT_WORDS).flatMap(words =>
      categories.flatMap(category => {
        const text = words[category];
        return text ? splitWords(text) : [];
      }),
    ),
  );
}
