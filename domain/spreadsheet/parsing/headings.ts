import { createKeywordMap, normalizeKeyword } from '../../common/keywords';
import { applyRewrites, type Rewrite } from '../../common/text';
import { type Language, LANGUAGES } from '../../language/vocabulary';
import { findKnownUnit } from '../../units/unitNames';
import { isMeasuredUnit } from '../../units/units';
import { findContainedKeyword } from '../cells/labels';
import { parseUnitText } from '../cells/unitText';
import {
  getColumn,
  SPREADSHEET_FIELDS,
  type SpreadsheetField,
} from '../columns';
import {
  CALORIE_BASIS_KEYWORDS,
  CONTAINER_UNITS,
  HELD_STOCK_KEYWORDS,
  MONTHS_BY_PERIOD,
  MULTIPACK_UNITS,
  TOTAL_KEYWORDS,
  WEIGHT_HEADING_KEYWORDS,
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
const CONTENT_PATTERN = new RegExp(
  `^(.*?) ?(?:\\b${createWordPattern('per')} |/ ?)(\\p{L}+)( ?[([].*)?$`,
  'iu',
);
/** Applied in order, to give other wordings the form of `CONTENT_PATTERN`. */
const CONTENT_REWRITES: readonly Rewrite[] = [
  [/\s+/g, ' '],
  [/^case (?:size|pack|count|qty|quantity|(weight))/i, '$1 per case'],
  [/ in (?:a |each )?(case|box|carton|pack)\b/i, ' per $1'],
  [/^(?:#|no\.?) ?(?=per |\/)/i, ''],
];
const EACH_SUFFIX_PATTERN = new RegExp(` ${createWordPattern('each')}$`);

export type HeadingMatch = {
  field: SpreadsheetField;
  /** Lower is a better match. */
  rank: number;
  /** The unit or period that the heading states, as in `Quantity (kg)`. */
  unit?: string;
  /** The container whose content the column states: `case` for `Cans per case`. */
  container?: string;
};

/** As `findKnownUnit`, and also containers that are not built-in units, such as `case`. */
function findUnit(text: string, languages: readonly Language[]) {
  const unit = parseUnitText(text, languages);
  return CONTAINER_UNITS.includes(unit) ? unit : findKnownUnit(text, languages);
}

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
  return findUnit(text, languages) ?? findUnit(keyword, languages);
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

/** True for `Weight`, `Total weight (kg)` and `Lbs`. */
export function isWeightHeading(heading: string): boolean {
  const { field, unit = '' } = matchHeading(heading) ?? {};
  return (
    !!findContainedKeyword(heading, WEIGHT_HEADING_KEYWORDS) ||
    (field === 'quantity' && isMeasuredUnit(unit))
  );
}

/** True for `Cases`, when `pack` is the match of `Cans per case`. */
export function countsMultipacks(match: HeadingMatch, pack: HeadingMatch) {
  return (
    match.field === 'quantity' && !!match.unit && match.unit === pack.container
  );
}

/** True for `Cans`, when `pack` is the match of `Cans per case` or of `Per case`. */
export function countsParts({ field, unit }: HeadingMatch, pack: HeadingMatch) {
  if (field !== 'quantity' || !unit || !pack.container) return false;
  return pack.unit
    ? unit === pack.unit
    : unit !== pack.container && CONTAINER_UNITS.includes(unit);
}

/** Matches `Cans per case` and `Case size` as the pack size, `Lbs per bag` as the size, and `Price per can`. */
function matchContentHeading(
  heading: string,
  languages: readonly Language[],
): HeadingMatch | null {
  const [, subject, containerText, qualifier = ''] =
    CONTENT_PATTERN.exec(applyRewrites(heading, CONTENT_REWRITES)) ?? [];
  const container = containerText && findUnit(containerText, languages);
  if (!container || !CONTAINER_UNITS.includes(container)) return null;
  const match = matchHeading(`${subject || 'Count'}${qualifier}`, languages);
  if (!match) return null;
  const { field, unit } = match;
  const rank = HEADING_RANKS.size;
  if (
    field === 'size' ||
    (field === 'quantity' && isMeasuredUnit(unit ?? ''))
  ) {
    return { field: 'size', rank, unit, container };
  }
  const isMultipack = MULTIPACK_UNITS.includes(container);
  if (field === 'packPrice' && !isMultipack) return { field, rank, container };
  // `Units` and `Items` are headings of other fields, but here they count.
  const isCount =
    field === 'quantity' || findKnownUnit(subject ?? '') === 'piece';
  return isCount && isMultipack
    ? {
        field: 'packSize',
        rank,
        unit: unit === 'piece' ? undefined : unit,
        container,
      }
    : null;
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
  if (isTotal && WEIGHT_HEADING_KEYWORDS.has(subject)) {
    return { field: 'size', rank: HEADING_RANKS.size + 1 };
  }
  const unit = findUnit(subject, languages);
  const isQuantity =
    subject === '' || unit || FIELDS_BY_HEADING.get(subject) === 'quantity';
  const rank = HEADING_RANKS.size + Number(isTotal);
  return isQuantity ? { field: 'quantity', rank, unit } : null;
}

/** Matches `Lbs each`. */
function matchUnitSizeHeading(
  keyword: string,
  languages: readonly Language[],
): HeadingMatch | null {
  const unitText = keyword.replace(EACH_SUFFIX_PATTERN, '');
  const unit = unitText !== keyword && findKnownUnit(unitText, languages);
  return unit && isMeasuredUnit(unit)
    ? { field: 'size', rank: HEADING_RANKS.size, unit }
    : null;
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
  const qualifierUnit = qualifier && findHeadingUnit(qualifier, languages);
  const exactMatch = findHeading(keyword, qualifierUnit);
  const contentMatch = matchContentHeading(heading, languages);
  if (
    contentMatch &&
    (!exactMatch || exactMatch.field === contentMatch.field)
  ) {
    return contentMatch;
  }
  const match =
    exactMatch ??
    matchQualifiedQuantity(keyword, languages) ??
    matchUnitSizeHeading(keyword, languages) ??
    matchCalorieHeading(keyword);
  if (match) return match;

  if (label && qualifier !== undefined) {
    const labelKeyword = normalizeKeyword(label);
    const totalMatch = matchQualifiedQuantity(labelKeyword, languages);
    if (totalMatch?.field === 'size')
      return { ...totalMatch, unit: qualifierUnit };
    const labelMatch = findHeading(labelKeyword, qualifierUnit);
    // `Energy (kJ)` is not in calories.
    return labelMatch?.field === 'calorieLabel' ? null : labelMatch;
  }

  const wholeUnit = findUnit(heading, languages);
  if (wholeUnit) {
    return { field: 'quantity', rank: HEADING_RANKS.size, unit: wholeUnit };
  }

  const [, prefix = '', lastWord = keyword] =
    UNIT_SUFFIX_PATTERN.exec(keyword) ?? [];
  const unit = findHeadingUnit(lastWord, languages);
  if (!unit) return null;
  const isUnitHeading = /^((number|no|qty) )?(of|full)?$/.test(prefix);
  return isUnitHeading && !MONTHS_BY_PERIOD.has(unit)
    ? { field: 'quantity', rank: HEADING_RANKS.size, unit }
    : findHeading(prefix, unit);
}

/** Returns how many different fields the `cells` name. */
export function countHeadingFields(cells: readonly string[]): number {
  return new Set(cells.flatMap(cell => matchHeading(cell)?.field ?? [])).size;
}
