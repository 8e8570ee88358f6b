import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function WelcomeScreen() {
  return <TabScreen header={<TabHeader title="Welcome" />}>{null}</TabScreen>;
}
