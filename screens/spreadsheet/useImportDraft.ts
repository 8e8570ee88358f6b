import { useDeferredValue, useMemo, useState } from 'react';
import type { Item } from '../../domain/items/item';
import { parseSpreadsheet } from '../../domain/spreadsheet/parseSpreadsheet';
import type { ImportSettings } from '../../domain/spreadsheet/planning/planImport';
import { reviewImport } from '../../domain/spreadsheet/planning/reviewImport';
import type {
  ParsedSpreadsheet,
  SpreadsheetOptions,
  SpreadsheetQuestion,
} from '../../domain/spreadsheet/types';
import { compareStrings } from '../../domain/common/text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/selectors/records';

export type SpreadsheetFile = {
  name: string;
  text: string;
  /** The result of parsing `text` with no options. */
  detectedSheet: ParsedSpreadsheet;
};

type StockSettings = Required<Omit<ImportSettings, 'today'>>;

export type ImportDraft = ReturnType<typeof useImportDraft>;

const NO_OPTIONS: SpreadsheetOptions = {};
const DEFAULT_SETTINGS: StockSettings = {
  destination: 'reserve',
  mode: 'replace',
};

/** Holds the user's choices and the review that follows from them. The review is deferred, so a control responds before a large sheet is parsed again. */
export function useImportDraft(file: SpreadsheetFile, items: readonly Item[]) {
  const today = useAppSelector(selectToday);
  const [options, setOptions] = useState(NO_OPTIONS);
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const deferredOptions = useDeferredValue(options);
  const deferredSettings = useDeferredValue(settings);

  const sheet = useMemo(
    () =>
      deferredOptions === NO_OPTIONS
        ? file.detectedSheet
        : parseSpreadsheet(file.text, deferredOptions),
    [deferredOptions, file],
  );
  const review = useMemo(
    () => reviewImport(sheet, items, { ...deferredSettings, today }),
    [deferredSettings, items, sheet, today],
  );

  // The sheet drops a question once it is answered, but the answer must stay editable.
  const [answeredQuestions, setAnsweredQuestions] = useState<
    Partial<Record<SpreadsheetQuestion['id'], SpreadsheetQuestion>>
  >({});
  const questions = [
    ...Object.values(answeredQuestions),
    ...sheet.questions.filter(({ id }) => !answeredQuestions[id]),
  ].sort((left, right) => compareStrings(left.id, right.id));

  const changeOptions = (changes: SpreadsheetOptions) =>
    setOptions(current => ({ ...current, ...changes }));

  return {
    options,
    settings,
    sheet,
    review,
    questions,
    hasNameColumn: sheet.columns.some(column => column.field === 'name'),
    changeCount: review.newItems.length + review.updates.length,
    /** True while `review` does not yet reflect the latest choice. */
    isStale: options !== deferredOptions || settings !== deferredSettings,
    changeOptions,
    changeSettings: (changes: Partial<StockSettings>) =>
      setSettings(current => ({ ...current, ...changes })),
    answerQuestion(question: SpreadsheetQuestion, answer: SpreadsheetOptions) {
      setAnsweredQuestions({ ...answeredQuestions, [question.id]: question });
      changeOptions(answer);
    },
  };
}
