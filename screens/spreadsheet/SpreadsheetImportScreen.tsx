import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function SpreadsheetImportScreen() {
  return (
    <TabScreen header={<TabHeader title="SpreadsheetImport" />}>
      {null}
    </TabScreen>
  );
}
