import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function MoveStockScreen() {
  return <TabScreen header={<TabHeader title="MoveStock" />}>{null}</TabScreen>;
}
