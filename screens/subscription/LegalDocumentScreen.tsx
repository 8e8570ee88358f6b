import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function LegalDocumentScreen() {
  return (
    <TabScreen header={<TabHeader title="LegalDocument" />}>{null}</TabScreen>
  );
}
