import type { Category } from '../items/categories';
import type { CountedUnit } from '../units/units';
import { DE } from './de';
import { EN_GB } from './en-GB';
import { EN_US } from './en-US';
import { ES } from './es';
import { FR } from './fr';

/** A label for each CLDR plural category that the language needs. */
type PluralLabels = Partial<Record<Intl.LDMLPluralRule, string>> & {
  other: string;
};

/** The words for what records store by id. */
export type Vocabulary = {
  categories: Record<Category, string>;
  units: Record<CountedUnit, PluralLabels>;
  /** The name and then the aliases, separated by commas, by catalogue key. English omits the entries whose own name suits it. */
  catalog: Partial<Record<string, string>>;
};

/** Metro inlines each named import at its use, so a vocabulary is evaluated when it is first read. */
const VOCABULARY_LOADERS = {
  'en-US': () => EN_US,
  'en-GB': () => EN_GB,
  de: () => DE,
  es: () => ES,
  fr: () => FR,
};

export type Language = keyof typeof VOCABULARY_LOADERS;

export const LANGUAGES = Object.keys(VOCABULARY_LOADERS) as Language[];

export function getVocabulary(language: Language): Vocabulary {
  return VOCABULARY_LOADERS[language]();
}

/** Returns the name and then the aliases of a catalogue entry, or nothing where the entry's own name applies. */
export function getCatalogTerms(language: Language, key: string): string[] {
  return getVocabulary(language).catalog[key]?.split(', ') ?? [];
}
