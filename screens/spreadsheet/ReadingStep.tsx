import { t } from '@lingui/core/macro';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ProgressView } from '../common/ProgressView';

export function ReadingStep({ progress }: { progress: number }) {
  const navigation = useAppNavigation();
  return (
    <StackScreen
      header={
        <StackHeader title={t`Import spreadsheet`} onBack={navigation.goBack} />
      }
    >
      <ProgressView
        title={t`Reading your sheet`}
        text={t`Nothing is changed yet.`}
        progress={progress}
      />
    </StackScreen>
  );
}
