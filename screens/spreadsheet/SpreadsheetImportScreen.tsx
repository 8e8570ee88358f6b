import { useState } from 'react';
import { MAX_SPREADSHEET_BYTES } from '../../domain/limits';
import type { ImportReview } from '../../domain/spreadsheet/planning/reviewImport';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import type { FileProblem } from './fileProblems';
import { IntroductionStep } from './IntroductionStep';
import { loadSpreadsheet, type SpreadsheetFile } from './loadSpreadsheet';
import { ReadingStep } from './ReadingStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

type Step =
  | { name: 'introduction'; problem?: FileProblem }
  | { name: 'reading'; progress: number }
  | { name: 'review'; file: SpreadsheetFile }
  | { name: 'result'; file: SpreadsheetFile; review: ImportReview };

export function SpreadsheetImportScreen() {
  const { files } = useServices();
  const [step, setStep] = useState<Step>({ name: 'introduction' });
  const [fileCount, setFileCount] = useState(0);

  const [pickFile, isPicking] = useBusyAction(async () => {
    const picked = await files.pickBinaryFile({
      kind: 'spreadsheet',
      maxBytes: MAX_SPREADSHEET_BYTES,
    });
    if (picked.status === 'cancelled') return;
    if (picked.status !== 'picked') {
      return setStep({ name: 'introduction', problem: picked.status });
    }
    const result = await loadSpreadsheet(picked.name, picked.bytes, progress =>
      setStep({ name: 'reading', progress }),
    );
    setFileCount(count => count + 1);
    setStep(
      'error' in result
        ? { name: 'introduction', problem: result.error }
        : { name: 'review', file: result },
    );
  });

  switch (step.name) {
    case 'introduction':
      return (
        <IntroductionStep
          problem={step.problem}
          isPicking={isPicking}
          onPickFile={pickFile}
        />
      );
    case 'reading':
      return <ReadingStep progress={step.progress} />;
    case 'review':
      return (
        <ReviewStep
          key={fileCount}
          file={step.file}
          onPickFile={pickFile}
          onImported={review => setStep({ ...step, name: 'result', review })}
        />
      );
    case 'result':
      return (
        <ResultStep
          review={step.review}
          onUndone={() => setStep({ name: 'review', file: step.file })}
        />
      );
  }
}
