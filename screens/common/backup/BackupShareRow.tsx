import Share from 'lucide-react-native/icons/share';
import { SettingsRow } from '../../../components/SettingsRow';
import { useDataExport } from './useDataExport';

export function BackupShareRow() {
  const { exportData, isExporting } = useDataExport('share');
  return (
    <SettingsRow
      icon={Share}
      title="Share backup"
      caption={isExporting ? 'Preparing your file…' : 'Send it to another app'}
      busy={isExporting}
      onPress={exportData}
    />
  );
}
