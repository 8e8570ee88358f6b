import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function AddItemMenuScreen() {
  return (
    <TabScreen header={<TabHeader title="AddItemMenu" />}>{null}</TabScreen>
  );
}
