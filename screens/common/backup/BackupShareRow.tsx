import { t } from '@lingui/core/macro';
import Share from 'lucide-react-native/icons/share';
import { SettingsRow } from '../../../components/SettingsRow';
import { useDataExport } from './useDataExport';

export function BackupShareRow() {
  const { exportData, isExporting } = useDataExport('share');
  return (
    <SettingsRow
      icon={Share}
      title={t`Share backup`}
      caption={
        isExporting ? t`Preparing your file…` : t`Send it to another app`
      }
      busy={isExporting}
      onPress={exportData}
    />
  );
}
