import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import type { ItemKind } from '../../domain/categories';

export function InventoryScreen({ kind }: { kind: ItemKind }) {
  return <TabScreen header={<TabHeader title={kind} />}>{null}</TabScreen>;
}
