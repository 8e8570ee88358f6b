import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function SettingsScreen() {
  return <TabScreen header={<TabHeader title="Settings" />}>{null}</TabScreen>;
}
