import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PutAwayScreen() {
  return <TabScreen header={<TabHeader title="PutAway" />}>{null}</TabScreen>;
}
