import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function BatchEditorScreen() {
  return (
    <TabScreen header={<TabHeader title="BatchEditor" />}>{null}</TabScreen>
  );
}
