import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ItemEditorScreen() {
  return (
    <TabScreen header={<TabHeader title="ItemEditor" />}>{null}</TabScreen>
  );
}
