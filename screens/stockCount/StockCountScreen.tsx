import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function StockCountScreen() {
  return (
    <TabScreen header={<TabHeader title="StockCount" />}>{null}</TabScreen>
  );
}
