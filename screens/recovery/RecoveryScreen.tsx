import { t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { useToast } from '../../components/toast/useToast';
import { useAppEnvironment } from '../../hooks/AppContext';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import type { LoadFailure } from '../../store/AppState';
import { BackupImportRow } from '../common/backup/BackupImportRow';
import { DataExportRow } from '../common/backup/DataExportRow';
import { EraseDataRow } from '../common/backup/EraseDataRow';
import { FailureHeading } from './FailureHeading';
import { TechnicalDetail } from './TechnicalDetail';

const getMessages = (): Record<
  LoadFailure['cause'],
  { title: string; text: string }
> => ({
  newerVersion: {
    title: t`Putby needs an update`,
    text: t`Your data was saved by a newer version. Nothing has been changed. Update Putby to open it.`,
  },
  readFailed: {
    title: t`Your data didn’t load`,
    text: t`Nothing has been changed. Try again, and if that doesn’t help, free some space and restart your phone.`,
  },
});

export function RecoveryScreen() {
  const { actions, getState } = useAppEnvironment().store;
  const { showError } = useToast();
  const loadFailure = useAppSelector(state => state.loadFailure);
  const [retryLoad, isRetrying] = useBusyAction(async () => {
    await actions.loadRecords();
    if (getState().loadFailure) showError(t`Your data still can’t be opened.`);
  });
  if (!loadFailure) return null;

  return (
    <StackScreen
      footer={
        <Button label={t`Try again`} busy={isRetrying} onPress={retryLoad} />
      }
    >
      <FailureHeading {...getMessages()[loadFailure.cause]} />
      <RowGroup>
        <DataExportRow />
        <BackupImportRow />
        <EraseDataRow caption={t`Start again, as a last resort`} />
      </RowGroup>
      <TechnicalDetail detail={loadFailure.detail} />
    </StackScreen>
  );
}
