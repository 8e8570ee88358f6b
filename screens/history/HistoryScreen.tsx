import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function HistoryScreen() {
  return <TabScreen header={<TabHeader title="History" />}>{null}</TabScreen>;
}
