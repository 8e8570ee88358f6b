import { GERMAN } from './de';
import { ENGLISH } from './en';
import { SPANISH } from './es';
import { FRENCH } from './fr';
import { JAPANESE } from './ja';
import type { ReceiptLanguage } from './receiptLanguage';

/** By ISO 639-1 code. */
export const RECEIPT_LANGUAGES: Record<string, ReceiptLanguage> = {
  en: ENGLISH,
  de: GERMAN,
  es: SPANISH,
  fr: FRENCH,
  ja: JAPANESE,
};
