import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function UseSoonScreen() {
  return <TabScreen header={<TabHeader title="UseSoon" />}>{null}</TabScreen>;
}
