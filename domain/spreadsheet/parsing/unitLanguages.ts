/** A word is a built-in unit only in some languages: `pan` is a loaf in Spanish, and an own unit in English. */

import { createKeywordMap } from '../../common/keywords';
import { memoizeByValue } from '../../common/memoize';
import { findUnitByLabel } from '../../language/labelLookup';
import { type Language, LANGUAGES } from '../../language/vocabulary';
import { findContainedKeyword } from '../cells/labels';
import { getColumn, SPREADSHEET_FIELDS } from '../columns';
import type { SpreadsheetColumn } from '../types';
import {
  DEFAULT_LANGUAGE,
  findHeadingKeywords,
} from '../words/spreadsheetWords';

const getFieldsByHeading = memoizeByValue((language: Language) =>
  createKeywordMap(
    SPREADSHEET_FIELDS.map(field => [
      field,
      findHeadingKeywords(field, language) ?? getColumn(field).keywords.join(),
    ]),
  ),
);

function countKnownHeadings(headings: readonly string[], language: Language) {
  return headings.filter(
    heading =>
      findContainedKeyword(heading, getFieldsByHeading(language)) ??
      findUnitByLabel(heading, [language]),
  ).length;
}

/** Returns the language that knows the most `headings`. `LANGUAGES` starts with English, which therefore wins a tie. */
function detectHeadingLanguage(headings: readonly string[]): Language {
  const counts = LANGUAGES.map(language =>
    countKnownHeadings(headings, language),
  );
  return LANGUAGES[counts.indexOf(Math.max(...counts))] ?? DEFAULT_LANGUAGE;
}

/** Returns the languages in which a table's unit labels are read: that of its headings, and `appLanguage`. */
export function detectUnitLanguages(
  columns: readonly SpreadsheetColumn[],
  appLanguage = DEFAULT_LANGUAGE,
): Language[] {
  const headings = columns.flatMap(({ heading, generatedField }) =>
    heading && !generatedField ? heading : [],
  );
  return [detectHeadingLanguage(headings), appLanguage];
}
