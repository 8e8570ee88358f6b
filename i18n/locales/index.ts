import type { Messages } from '@lingui/core';
import type { Language } from '../../domain/language/vocabulary';
import { messages as de } from './de/messages.po';
import { messages as enGB } from './en-GB/messages.po';
import { messages as enUS } from './en-US/messages.po';
import { messages as es } from './es/messages.po';
import { messages as fr } from './fr/messages.po';

/** Metro inlines each import at its use, so only the catalogue that is asked for is evaluated. */
export const MESSAGE_LOADERS: Record<Language, () => Messages> = {
  'en-US': () => enUS,
  'en-GB': () => enGB,
  de: () => de,
  es: () => es,
  fr: () => fr,
};
