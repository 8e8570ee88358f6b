import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useToast } from '../../../components/toast/useToast';
import { useAppEnvironment } from '../../../hooks/AppContext';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import type { ExportMethod } from '../../../services/files/FileService';
import { selectOmittedRecords } from '../../../store/selectors/damage';
import { MAX_BACKUP_MEGABYTES, summarizeDamage } from './backupText';

const getFailureMessages = () => ({
  failed: t`Your data couldn’t be exported. Check that your phone has free space, then try again.`,
  tooLarge: t`Your backup would be over ${{ maxSize: MAX_BACKUP_MEGABYTES }} MB, too large to restore. Export a spreadsheet to keep your items.`,
});

/** Exports a backup, or the raw data with `isRaw` or while no records are loaded, and shows the outcome. */
export function useDataExport(
  method: ExportMethod = 'save',
  { isRaw = false } = {},
) {
  const { actions, getState } = useAppEnvironment().store;
  const { showError, showSuccess } = useToast();
  const isBackup = useAppSelector(state => state.records !== null) && !isRaw;
  const [progress, setProgress] = useState(0);

  function describeBackup() {
    const omittedRecords = selectOmittedRecords(getState());
    return omittedRecords.length === 0
      ? t`Backup exported`
      : t`Backup exported, without what couldn’t be read: ${{ recordNames: summarizeDamage(omittedRecords) }}`;
  }

  const [exportData, isExporting] = useBusyAction(async () => {
    setProgress(0);
    const outcome = await (isBackup
      ? actions.exportBackup(setProgress, method)
      : actions.exportRawData());
    if (outcome === 'saved' || outcome === 'shared') {
      showSuccess(isBackup ? describeBackup() : t`Raw data exported`);
    } else if (outcome !== 'dismissed') {
      showError(getFailureMessages()[outcome]);
    }
  });

  return { exportData, isBackup, isExporting, progress };
}
