import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function BackupImportScreen() {
  return (
    <TabScreen header={<TabHeader title="BackupImport" />}>{null}</TabScreen>
  );
}
