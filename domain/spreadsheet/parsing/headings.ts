import { createKeywordMap, normalizeKeyword } from '../../common/keywords';
import { type Language, LANGUAGES } from '../../language/vocabulary';
import { findKnownUnit } from '../../units/unitNames';
import {
  getColumn,
  SPREADSHEET_FIELDS,
  type SpreadsheetField,
} from '../columns';
import {
  CALORIE_BASIS_KEYWORDS,
  HELD_STOCK_KEYWORDS,
  MONTHS_BY_PERIOD,
  TOTAL_KEYWORDS,
} from '../vocabulary';
import { ALL_WORDS, createWordPattern } from '../words/spreadsheetWords';

const FIELDS_BY_HEADING = createKeywordMap(
  SPREADSHEET_FIELDS.flatMap(field =>
    [
      ...getColumn(field).keywords,
      ...ALL_WORDS.flatMap(({ headings }) => headings?.[field] ?? []),
    ].map(keywords => [field, keywords] as const),
  ),
);

const HEADING_RANKS = new Map(
  [...FIELDS_BY_HEADING.keys()].map((heading, index) => [heading, index]),
);

const MAX_HEADING_LENGTH = 60;
const IN_PREFIX_PATTERN = new RegExp(`^${createWordPattern('in')} `);
const PER_PREFIX_PATTERN = new RegExp(`^${createWordPattern('per')} `);
const UNIT_SUFFIX_PATTERN = new RegExp(
  `^(.+?)(?: ${createWordPattern('in')})? (\\S+)$`,
);

export type HeadingMatch = {
  field: SpreadsheetField;
  /** Lower is a better match. */
  rank: number;
  /** The unit or period that the heading states, as in `Quantity (kg)`. */
  unit?: string;
};

function findHeading(keyword: string, unit?: string): HeadingMatch | null {
  const field = FIELDS_BY_HEADING.get(keyword);
  const rank = HEADING_RANKS.get(keyword);
  return field && rank !== undefined ? { field, rank, unit } : null;
}

function findHeadingUnit(
  text: string,
  languages: readonly Language[],
): string | undefined {
  const keyword = normalizeKeyword(text).replace(IN_PREFIX_PATTERN, '');
  if (MONTHS_BY_PERIOD.has(keyword)) return keyword;
  return findKnownUnit(text, languages) ?? findKnownUnit(keyword, languages);
}

/** Returns the words after `Total`, or undefined when `keyword` does not start with it. */
function findTotalHeadingSubject(keyword: string): string | undefined {
  const [firstWord = '', ...otherWords] = keyword.split(' ');
  return TOTAL_KEYWORDS.has(firstWord) ? otherWords.join(' ') : undefined;
}

function findHeldSubject(keyword: string): string | undefined {
  const ending = [...HELD_STOCK_KEYWORDS.keys()].find(words =>
    keyword.endsWith(` ${words}`),
  );
  return ending && keyword.slice(0, -ending.length - 1);
}

export function isTotalHeading(heading: string): boolean {
  return findTotalHeadingSubject(normalizeKeyword(heading)) !== undefined;
}

/** Matches `Amount I have` and `Total lbs`. A total takes the field only when no other column does. */
function matchQualifiedQuantity(
  keyword: string,
  languages: readonly Language[],
): HeadingMatch | null {
  const totalSubject = findTotalHeadingSubject(keyword);
  const isTotal = totalSubject !== undefined;
  const subject = totalSubject ?? findHeldSubject(keyword);
  if (subject === undefined) return null;
  const unit = findKnownUnit(subject, languages);
  const isQuantity =
    subject === '' || unit || FIELDS_BY_HEADING.get(subject) === 'quantity';
  const rank = HEADING_RANKS.size + Number(isTotal);
  return isQuantity ? { field: 'quantity', rank, unit } : null;
}

/** Matches `Calories per can`, `kcal/100 g` and `Total calories`. The unit is the figure's basis. */
function matchCalorieHeading(keyword: string): HeadingMatch | null {
  const words = keyword.split(' ');
  const otherWords = words.filter(
    word => FIELDS_BY_HEADING.get(word) !== 'calorieLabel',
  );
  if (otherWords.length === words.length) return null;
  const basis = otherWords.join(' ').replace(PER_PREFIX_PATTERN, '');
  const isTotal = CALORIE_BASIS_KEYWORDS.get(basis) === 'total';
  const isBasis =
    basis === '' ||
    CALORIE_BASIS_KEYWORDS.has(basis) ||
    findKnownUnit(basis.replace(/^\d+ ?/, ''), LANGUAGES);
  // A figure that states its basis is preferred to a total, which an empty shelf cannot give.
  const rank = isTotal ? 1 : 0;
  return isBasis
    ? { field: 'calorieLabel', rank, unit: basis || undefined }
    : null;
}

/** `languages` limits the unit labels that `heading` may contain. Field names match in every language. */
export function matchHeading(
  heading: string,
  languages: readonly Language[] = LANGUAGES,
): HeadingMatch | null {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return null;
  const keyword = normalizeKeyword(heading.replace(/\p{Sc}/gu, ''));
  const [, label, qualifier] = /^(.+?)[([](.*)[)\]]$/.exec(heading) ?? [];
  const match =
    findHeading(keyword, qualifier && findHeadingUnit(qualifier, languages)) ??
    matchQualifiedQuantity(keyword, languages) ??
    matchCalorieHeading(keyword);
  if (match) return match;

  if (label && qualifier !== undefined) {
    const labelMatch = findHeading(
      normalizeKeyword(label),
      findHeadingUnit(qualifier, languages),
    );
    // `Energy (kJ)` is not in calories.
    return labelMatch?.field === 'calorieLabel' ? null : labelMatch;
  }

  const wholeUnit = findKnownUnit(heading, languages);
  if (wholeUnit) {
    return { field: 'quantity', rank: HEADING_RANKS.size, unit: wholeUnit };
  }

  const [, prefix = '', lastWord = keyword] =
    UNIT_SUFFIX_PATTERN.exec(keyword) ?? [];
  const unit = findHeadingUnit(lastWord, languages);
  if (!unit) return null;
  const isUnitHeading = /^((number|no|qty) )?(of)?$/.test(prefix);
  return isUnitHeading && !MONTHS_BY_PERIOD.has(unit)
    ? { field: 'quantity', rank: HEADING_RANKS.size, unit }
    : findHeading(prefix, unit);
}

/** Returns how many different fields the `cells` name. */
export function countHeadingFields(cells: readonly string[]): number {
  return new Set(cells.flatMap(cell => matchHeading(cell)?.field ?? [])).size;
}
