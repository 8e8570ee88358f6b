import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function EraseDataScreen() {
  return <TabScreen header={<TabHeader title="EraseData" />}>{null}</TabScreen>;
}
