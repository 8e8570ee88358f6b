import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ItemDetailScreen() {
  return (
    <TabScreen header={<TabHeader title="ItemDetail" />}>{null}</TabScreen>
  );
}
