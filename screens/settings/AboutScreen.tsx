import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function AboutScreen() {
  return <TabScreen header={<TabHeader title="About" />}>{null}</TabScreen>;
}
