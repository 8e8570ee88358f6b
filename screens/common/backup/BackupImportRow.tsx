import { t } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SettingsRow } from '../../../components/SettingsRow';

export function BackupImportRow() {
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon={ArchiveRestore}
      title={t`Import backup`}
      caption={t`Replaces your Putby data`}
      chevron
      onPress={() => navigation.navigate('BackupImport')}
    />
  );
}
