import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function DashboardScreen() {
  return <TabScreen header={<TabHeader title="Dashboard" />}>{null}</TabScreen>;
}
