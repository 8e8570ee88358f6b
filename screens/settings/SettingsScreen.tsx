import { t } from '@lingui/core/macro';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Info from 'lucide-react-native/icons/info';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/routes';
import { BackupImportRow } from '../common/backup/BackupImportRow';
import { BackupShareRow } from '../common/backup/BackupShareRow';
import { DataExportRow } from '../common/backup/DataExportRow';
import { useSpreadsheetExport } from '../common/backup/useSpreadsheetExport';
import { EraseDataRow } from '../common/backup/EraseDataRow';
import { HouseholdGroup } from './HouseholdGroup';
import { RecoveryGroup } from './RecoveryGroup';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { SubscriptionGroup } from './SubscriptionGroup';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const [exportSpreadsheet, isExporting] = useSpreadsheetExport();

  return (
    <StackScreen
      hasInputs={false}
      header={<StackHeader title={t`Settings`} onBack={navigation.goBack} />}
    >
      <HouseholdGroup />
      <SettingsGroup
        title={t`Backup`}
        note={t`Your phone’s own backup can include Putby, but it may be off or full. Keep a backup file too, such as on your cloud drive.`}
      >
        <DataExportRow />
        <BackupShareRow />
        <BackupImportRow />
      </SettingsGroup>
      <SettingsGroup title={t`Spreadsheet`}>
        <SettingsRow
          icon={FileOutput}
          title={t`Export spreadsheet`}
          caption={t`Your items, for Excel or as CSV`}
          busy={isExporting}
          onPress={exportSpreadsheet}
        />
        <SettingsRow
          icon={FileInput}
          title={t`Import spreadsheet`}
          caption={t`Add items from Excel or CSV`}
          chevron
          onPress={() => navigation.navigate('SpreadsheetImport')}
        />
      </SettingsGroup>
      <RecoveryGroup />
      <SubscriptionGroup />
      <RowGroup className="mt-2">
        <SettingsRow
          icon={Info}
          tone="neutral"
          title={t`About Putby`}
          caption={t`Privacy, terms and credits`}
          chevron
          onPress={() => navigation.navigate('About')}
        />
        <EraseDataRow />
      </RowGroup>
    </StackScreen>
  );
}
