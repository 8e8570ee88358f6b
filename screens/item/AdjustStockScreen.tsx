import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function AdjustStockScreen() {
  return (
    <TabScreen header={<TabHeader title="AdjustStock" />}>{null}</TabScreen>
  );
}
