import { t } from '@lingui/core/macro';
import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectNeedsSetup } from '../../store/selectors/damage';
import { BackupPreview } from './BackupPreview';
import { getImportFailureMessages, type ImportFailure } from './importFailures';
import { ImportProgress } from './ImportProgress';
import { useBackupImport } from './useBackupImport';

function FailureNotice({ failure }: { failure: ImportFailure }) {
  const { title, text } = getImportFailureMessages()[failure];
  return (
    <Notice
      announced
      tone="danger"
      icon={CircleAlert}
      title={title}
      text={`${text} ${t`Nothing was changed.`}`}
    />
  );
}

export function BackupImportScreen({
  navigation,
}: ScreenProps<'BackupImport'>) {
  const { showError } = useToast();
  const { step, pickFile, isPicking, importBackup } = useBackupImport();
  const replacesData = useAppSelector(
    state => state.records !== null || state.loadFailure !== null,
  );
  const needsSetup = useAppSelector(selectNeedsSetup);
  const isWriting = step.name === 'import' || step.name === 'done';

  usePreventRemove(step.name === 'import', () =>
    showError(t`Your backup is still being restored.`),
  );
  // After an import during setup or recovery, the navigator is replaced and this screen is
  // already unmounted, unless the file's household is damaged too.
  useEffect(() => {
    if (step.name !== 'done') return;
    if (needsSetup) navigation.popToTop();
    else navigation.popTo('Tabs', { screen: 'Dashboard' });
  }, [navigation, needsSetup, step.name]);

  const header = (
    <StackHeader
      title={t`Import backup`}
      onBack={isWriting ? undefined : navigation.goBack}
    />
  );

  if (step.name === 'pick') {
    return (
      <StackScreen
        header={header}
        footer={
          <Button
            label={step.failure ? t`Choose another file` : t`Choose a file`}
            busy={isPicking}
            onPress={pickFile}
          />
        }
      >
        {step.failure && <FailureNotice failure={step.failure} />}
        <View className="grow justify-center">
          <EmptyView
            illustration={<JarShelf />}
            title={t`Bring your shelves back`}
            text={t`Choose a Putby backup. You’ll see what it holds before anything changes.`}
          />
        </View>
      </StackScreen>
    );
  }

  if (step.name === 'preview') {
    return (
      <StackScreen
        header={header}
        footer={
          <Button
            label={replacesData ? t`Replace my data` : t`Restore backup`}
            variant={replacesData ? 'danger' : 'primary'}
            disabled={isPicking}
            onPress={importBackup}
          />
        }
      >
        <BackupPreview backup={step.backup} replacesData={replacesData} />
        <Button
          label={t`Choose another file`}
          variant="text"
          size="compact"
          busy={isPicking}
          onPress={pickFile}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen header={header}>
      <ImportProgress isWriting={isWriting} progress={step.progress} />
    </StackScreen>
  );
}
