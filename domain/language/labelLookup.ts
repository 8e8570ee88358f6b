import { normalizeKeyword } from '../common/keywords';
import { memoizeByValue } from '../common/memoize';
import { getVocabulary, type Language, LANGUAGES } from './vocabulary';

const getUnitsByLabel = memoizeByValue(
  (language: Language) =>
    new Map(
      Object.entries(getVocabulary(language).units).flatMap(([unit, labels]) =>
        Object.values(labels).map(
          label => [normalizeKeyword(label), unit] as const,
        ),
      ),
    ),
);

const getCategoriesByLabel = memoizeByValue(
  (language: Language) =>
    new Map(
      Object.entries(getVocabulary(language).categories).map(
        ([category, label]) => [normalizeKeyword(label), category] as const,
      ),
    ),
);

function findId(
  getIdsByLabel: (language: Language) => ReadonlyMap<string, string>,
  label: string,
  languages: readonly Language[],
): string | undefined {
  const keyword = normalizeKeyword(label);
  return languages
    .map(language => getIdsByLabel(language).get(keyword))
    .find(Boolean);
}

/** Returns the id of the counted unit that has `label`, in any plural form, in one of `languages`. */
export function findUnitByLabel(label: string, languages: readonly Language[]) {
  return findId(getUnitsByLabel, label, languages);
}

/** Returns the id of the built-in category that has `label` in any language. */
export function findCategoryByLabel(label: string) {
  return findId(getCategoriesByLabel, label, LANGUAGES);
}
