import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { weakMapMemoize } from 'reselect';
import { compareStrings } from '../../domain/common/text';
import type { StorageLocation } from '../../domain/household/household';
import type { Item } from '../../domain/items/item';
import {
  combineSheets,
  parseSheet,
} from '../../domain/spreadsheet/parseSpreadsheet';
import { reviewImport } from '../../domain/spreadsheet/planning/reviewImport';
import type {
  ImportSettings,
  ItemOverride,
} from '../../domain/spreadsheet/planning/types';
import type {
  SpreadsheetOptions,
  SpreadsheetQuestion,
} from '../../domain/spreadsheet/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getLocale } from '../../i18n/locale';
import { selectToday } from '../../store/selectors/records';
import type { LoadedSheet, SpreadsheetFile } from './loadSpreadsheet';

export type ImportTarget = {
  items: readonly Item[];
  locations: readonly StorageLocation[];
};

export type SheetState = {
  sheet: LoadedSheet;
  isIncluded: boolean;
  options: SpreadsheetOptions;
};

type Choices = {
  sheets: readonly SheetState[];
  /** The answers to the questions, which hold for every sheet. */
  answers: SpreadsheetOptions;
  settings: Required<
    Pick<ImportSettings, 'destination' | 'mode' | 'overrides'>
  >;
};

export type ImportDraft = ReturnType<typeof useImportDraft>;

const NO_ANSWERS: SpreadsheetOptions = {};

/** Memoised, so that a choice about one sheet does not parse the others again. */
const getParsedSheet = weakMapMemoize(
  (
    sheet: LoadedSheet,
    options: SpreadsheetOptions,
    answers: SpreadsheetOptions,
  ) =>
    sheet.parsed && options === sheet.options && answers === NO_ANSWERS
      ? sheet.parsed
      : parseSheet(sheet.source, { ...options, ...answers }),
);

function createChoices(file: SpreadsheetFile): Choices {
  return {
    sheets: file.sheets.map(sheet => ({
      sheet,
      isIncluded: sheet.parsed !== undefined,
      options: sheet.options,
    })),
    answers: NO_ANSWERS,
    settings: { destination: 'reserve', mode: 'replace', overrides: new Map() },
  };
}

/** Holds the user's choices and the review that follows from them. The review is deferred, so a control responds before a large sheet is planned again. */
export function useImportDraft(file: SpreadsheetFile, target: ImportTarget) {
  const today = useAppSelector(selectToday);
  const [choices, setChoices] = useState(() => createChoices(file));
  const deferredChoices = useDeferredValue(choices);
  const { sheets, answers, settings } = deferredChoices;
  const { items, locations } = target;

  /** By sheet index, and undefined for an excluded sheet. */
  const parsedSheets = useMemo(
    () =>
      sheets.map(({ sheet, isIncluded, options }) =>
        isIncluded ? getParsedSheet(sheet, options, answers) : undefined,
      ),
    [answers, sheets],
  );
  const namedSheets = useMemo(
    () =>
      parsedSheets.flatMap(parsed =>
        parsed?.columns.some(({ field }) => field === 'name') ? parsed : [],
      ),
    [parsedSheets],
  );
  const rows = useMemo(() => combineSheets(namedSheets), [namedSheets]);
  const review = useMemo(
    () =>
      reviewImport(rows, items, {
        ...settings,
        locations,
        today,
        language: getLocale().language,
      }),
    [items, locations, rows, settings, today],
  );

  // A sheet drops a question once it is answered, but the answer must stay editable.
  const [answeredQuestions, setAnsweredQuestions] = useState<
    Partial<Record<SpreadsheetQuestion['id'], SpreadsheetQuestion>>
  >({});
  const questions = [
    ...Object.values(answeredQuestions),
    ...rows.questions.filter(({ id }) => !answeredQuestions[id]),
  ].sort((left, right) => compareStrings(left.id, right.id));

  const changeSettings = (changes: Partial<Choices['settings']>) =>
    setChoices(current => ({
      ...current,
      settings: { ...current.settings, ...changes },
    }));

  const overrideItem = useCallback(
    (key: string, changes: ItemOverride) =>
      setChoices(current => {
        const overrides = new Map(current.settings.overrides);
        overrides.set(key, { ...overrides.get(key), ...changes });
        return { ...current, settings: { ...current.settings, overrides } };
      }),
    [],
  );

  return {
    ...choices,
    parsedSheets,
    review,
    questions,
    locations: useMemo(
      () => [...locations, ...review.newLocations],
      [locations, review],
    ),
    openQuestionCount: rows.questions.length,
    rowCount: rows.rows.length + rows.unreadableRows.length,
    lacksNameColumn: parsedSheets.filter(Boolean).length > namedSheets.length,
    changeCount: review.newItems.length + review.updates.length,
    hasManualChanges:
      choices.settings.overrides.size > 0 ||
      choices.sheets.some(({ options }) => options.columnFields),
    /** True while `review` does not yet reflect the latest choice. */
    isStale: choices !== deferredChoices,
    changeSettings,
    changeSheet(index: number, changes: Partial<SheetState>) {
      setChoices(current => ({
        ...current,
        sheets: current.sheets.map((state, sheetIndex) =>
          sheetIndex === index ? { ...state, ...changes } : state,
        ),
      }));
    },
    overrideItem,
    answerQuestion(question: SpreadsheetQuestion, answer: SpreadsheetOptions) {
      setAnsweredQuestions({ ...answeredQuestions, [question.id]: question });
      setChoices(current => ({
        ...current,
        answers: { ...current.answers, ...answer },
      }));
    },
  };
}
