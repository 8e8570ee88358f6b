import type { Category } from '../items/categories';
import type { CountedUnit } from '../units/units';
import de from './de.json';
import enGB from './en-GB.json';
import enUS from './en-US.json';
import es from './es.json';
import fr from './fr.json';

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

/** Metro inlines each import at its use, so a vocabulary is evaluated when it is first read. */
const VOCABULARY_LOADERS = {
  'en-US': () => enUS,
  'en-GB': () => enGB,
  de: () => de,
  es: () => es,
  fr: () => fr,
} satisfies Record<string, () => Vocabulary>;

export type Language = keyof typeof VOCABULARY_LOADERS;

export const LANGUAGES = Object.keys(VOCABULARY_LOADERS) as Language[];

export function getVocabulary(language: Language): Vocabulary {
  return VOCABULARY_LOADERS[language]();
}

/** Returns the name and then the aliases of a catalogue entry, or nothing where the entry's own name applies. */
export function getCatalogTerms(language: Language, key: string): string[] {
  return getVocabulary(language).catalog[key]?.split(', ') ?? [];
}
