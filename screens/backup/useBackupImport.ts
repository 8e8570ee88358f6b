import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useToast } from '../../components/toast/useToast';
import { MAX_BACKUP_BYTES } from '../../domain/limits';
import { useAppEnvironment } from '../../hooks/AppContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import { type Backup, parseBackup } from '../../store/format/backupFile';
import { DataError } from '../../store/format/DataError';
import type { ImportFailure } from './importFailures';

type ImportStep =
  | { name: 'pick'; failure?: ImportFailure }
  | { name: 'validate' | 'import' | 'done'; progress: number }
  | { name: 'preview'; backup: Backup };

/** The steps of an import. Only the `import` step changes stored data. */
export function useBackupImport() {
  const { actions, getState } = useAppEnvironment().store;
  const { files } = useServices();
  const { showSuccess } = useToast();
  const [step, setStep] = useState<ImportStep>({ name: 'pick' });

  function startProgress(name: 'validate' | 'import') {
    const onProgress = (progress: number) => setStep({ name, progress });
    onProgress(0);
    return onProgress;
  }

  async function validateFile(text: string) {
    try {
      const backup = await parseBackup(text, startProgress('validate'));
      setStep({ name: 'preview', backup });
    } catch (error) {
      const failure = error instanceof DataError ? error.code : 'corrupt';
      setStep({ name: 'pick', failure });
    }
  }

  const [pickFile, isPicking] = useBusyAction(async () => {
    if (!actions.checkImportAccess()) return;
    const result = await files.pickTextFile({
      kind: 'backup',
      maxBytes: MAX_BACKUP_BYTES,
    });
    if (result.status === 'picked') {
      await validateFile(result.text);
    } else if (result.status !== 'cancelled') {
      setStep({ name: 'pick', failure: result.status });
    }
  });

  const [importBackup] = useBusyAction(async () => {
    if (step.name !== 'preview') return;
    if (await actions.importBackup(step.backup, startProgress('import'))) {
      showSuccess(
        getState().preferences.reminder
          ? t`Backup restored`
          : t`Backup restored. It doesn’t include your weekly reminder, so set that in Settings.`,
      );
      setStep({ name: 'done', progress: 1 });
    } else {
      setStep(step);
    }
  });

  return { step, pickFile, isPicking, importBackup };
}
