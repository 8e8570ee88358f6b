import { readFileSync } from 'node:fs';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';
import linguiConfig from '../../../lingui.config.js';

/** Returns a function that translates a message without placeholders, so that a journey does not depend on its wording. */
export function createTranslator(locale) {
  const url = new URL(
    `../../../i18n/locales/${locale}/messages.po`,
    import.meta.url,
  );
  const entries = linguiConfig.format.parse(readFileSync(url, 'utf8'));
  return (message, context) =>
    entries[generateMessageId(message, context)]?.translation || message;
}
