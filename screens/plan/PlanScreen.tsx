import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PlanScreen() {
  return <TabScreen header={<TabHeader title="Plan" />}>{null}</TabScreen>;
}
