import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function HistoryWeekScreen() {
  return (
    <TabScreen header={<TabHeader title="HistoryWeek" />}>{null}</TabScreen>
  );
}
