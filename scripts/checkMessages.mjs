// Fails when a catalogue lacks a message of the source code, keeps a removed one, or has an unusable translation.
// Usage: node scripts/checkMessages.mjs [locale...]
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

const MAX_PRINTED_ERROR_COUNT = 30;

const config = getConfig();
const getLanguageCode = locale => new Intl.Locale(locale).language;

/** A variant of the source language translates only the messages that differ. */
const needsTranslations = locale =>
  getLanguageCode(locale) !== getLanguageCode(config.sourceLocale);

/** Lists the placeholders of compiled `tokens`, those within plural cases included. */
function listPlaceholders(tokens) {
  return tokens
    .filter(Array.isArray)
    .flatMap(([name, , cases = {}]) => [
      name,
      ...Object.values(cases).filter(Array.isArray).flatMap(listPlaceholders),
    ]);
}

function describePlaceholders(message) {
  const names = listPlaceholders(compileMessageOrThrow(message));
  return [...new Set(names)].sort().join(', ');
}

function findTranslationError(sourceText, translation) {
  try {
    const expected = describePlaceholders(sourceText);
    const actual = describePlaceholders(translation);
    if (actual !== expected)
      return `has the placeholders [${actual}] instead of [${expected}]`;
  } catch (error) {
    return `is not valid ICU: ${error.message}`;
  }
}

function findEntryError(locale, sourceEntry, entry) {
  if (!sourceEntry) return 'is stale; run npm run messages';
  if (!entry || entry.obsolete) return 'is missing; run npm run messages';
  if (entry.translation)
    return findTranslationError(sourceEntry.message, entry.translation);
  if (needsTranslations(locale)) return 'has no translation';
}

const [catalog] = await getCatalogs(config);
const sourceEntries = await catalog.collect();
if (!sourceEntries) throw new Error('Message extraction failed.');

const requestedLocales = process.argv.slice(2);
for (const locale of requestedLocales.length > 0
  ? requestedLocales
  : config.locales) {
  const entries = (await catalog.read(locale)) ?? {};
  const errors = Object.entries({ ...entries, ...sourceEntries }).flatMap(
    ([id, { message }]) => {
      const error = findEntryError(locale, sourceEntries[id], entries[id]);
      return error ? [`  "${message}" ${error}`] : [];
    },
  );
  console.log(
    errors.length > 0
      ? `FAIL ${locale}: ${errors.length} errors`
      : `PASS ${locale}`,
  );
  errors.slice(0, MAX_PRINTED_ERROR_COUNT).forEach(error => console.log(error));
  if (errors.length > 0) process.exitCode = 1;
}
