import { type Language, LANGUAGES } from '../domain/language/vocabulary';

export type Locale = {
  /** Selects the translation. */
  language: Language;
  /** The translation's language in the device's region, for dates and plural rules. */
  textTag: string;
  /** The device's first language in its region, for numbers and money. It may have no translation. */
  numberTag: string;
  regionCode: string;
};

const SOURCE_LANGUAGE: Language = 'en-US';

/** Every other region's English is closer to en-GB. */
const US_ENGLISH_TAG = /^en(-(US|CA|PH|PR))?$/;

const isLanguage = (tag: string): tag is Language =>
  (LANGUAGES as string[]).includes(tag);
const getLanguageCode = (tag: string) => tag.replace(/-.*/, '');

function findLanguage(tag: string): Language | undefined {
  const languageCode = getLanguageCode(tag);
  if (languageCode === 'en') {
    return US_ENGLISH_TAG.test(tag) ? 'en-US' : 'en-GB';
  }
  return [tag, languageCode].find(isLanguage);
}

/** Selects the first of `languageTags` that has a translation, or the source language. */
export function resolveLocale(
  languageTags: readonly string[],
  regionCode: string,
): Locale {
  const language =
    languageTags.map(findLanguage).find(Boolean) ?? SOURCE_LANGUAGE;
  // react-native-localize reports Latin America, region 419, as UN.
  const region = regionCode === 'UN' ? '419' : regionCode;
  const addRegion = (tag: string) => `${getLanguageCode(tag)}-${region}`;
  return {
    language,
    textTag: addRegion(language),
    numberTag: addRegion(languageTags[0] ?? language),
    regionCode,
  };
}
