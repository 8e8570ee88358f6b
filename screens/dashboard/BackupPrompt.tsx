import { t } from '@lingui/core/macro';
import Archive from 'lucide-react-native/icons/archive';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsBackupOverdue, selectLastExportAt } from './selectors';

/** Renders nothing until a backup is overdue. */
export function BackupPrompt() {
  const navigation = useAppNavigation();
  const lastExportAt = useAppSelector(selectLastExportAt);
  if (!useAppSelector(selectIsBackupOverdue)) return null;
  return (
    <Notice
      tone="neutral"
      icon={Archive}
      title={lastExportAt ? t`Time for a fresh backup` : t`No backup yet`}
      text={t`Your phone’s own backup can stop without telling you. Keep a copy of your records somewhere safe.`}
      action={{
        label: t`Back up`,
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
}
