import { useDeferredValue, useMemo, useState } from 'react';
import { MAX_SPREADSHEET_BYTES } from '../../domain/limits';
import { parseSpreadsheet } from '../../domain/spreadsheet/parseSpreadsheet';
import type { ImportReview } from '../../domain/spreadsheet/planning/reviewImport';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import type { PickFileResult } from '../../services/files/FileService';
import { IntroductionStep } from './IntroductionStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

type Selection = Exclude<PickFileResult, { status: 'cancelled' }>;

function readSelection(selection: Selection | null) {
  if (selection?.status !== 'picked') {
    return { file: null, problem: selection?.status ?? null };
  }
  const { name, text } = selection;
  const detectedSheet = parseSpreadsheet(text);
  return detectedSheet.error
    ? { file: null, problem: detectedSheet.error }
    : { file: { name, text, detectedSheet }, problem: null };
}

export function SpreadsheetImportScreen() {
  const { files } = useServices();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [savedReview, setSavedReview] = useState<ImportReview | null>(null);

  // Deferred, so that the reading state is drawn before a large file is parsed.
  const deferredSelection = useDeferredValue(selection);
  const isReading = selection !== deferredSelection;
  const { file, problem } = useMemo(
    () => readSelection(deferredSelection),
    [deferredSelection],
  );

  const [pickFile, isPicking] = useBusyAction(async () => {
    const result = await files.pickTextFile({
      kind: 'spreadsheet',
      maxBytes: MAX_SPREADSHEET_BYTES,
    });
    if (result.status !== 'cancelled') setSelection(result);
  });

  if (savedReview) return <ResultStep review={savedReview} />;
  if (file && !isReading) {
    return (
      <ReviewStep
        file={file}
        onPickFile={pickFile}
        onImported={setSavedReview}
      />
    );
  }
  return (
    <IntroductionStep
      problem={problem}
      isPicking={isPicking}
      isReading={isReading}
      onPickFile={pickFile}
    />
  );
}
