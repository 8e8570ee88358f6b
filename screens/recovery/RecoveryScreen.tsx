import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function RecoveryScreen() {
  return <TabScreen header={<TabHeader title="Recovery" />}>{null}</TabScreen>;
}
