import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function CloseWeekScreen() {
  return <TabScreen header={<TabHeader title="CloseWeek" />}>{null}</TabScreen>;
}
