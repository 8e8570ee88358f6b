import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function EmergencyScreen() {
  return <TabScreen header={<TabHeader title="Emergency" />}>{null}</TabScreen>;
}
