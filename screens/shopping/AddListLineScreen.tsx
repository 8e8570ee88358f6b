import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function AddListLineScreen() {
  return (
    <TabScreen header={<TabHeader title="AddListLine" />}>{null}</TabScreen>
  );
}
