import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function HouseholdSetupScreen() {
  return (
    <TabScreen header={<TabHeader title="HouseholdSetup" />}>{null}</TabScreen>
  );
}
