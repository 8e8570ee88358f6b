import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ShoppingScreen() {
  return <TabScreen header={<TabHeader title="Shopping" />}>{null}</TabScreen>;
}
