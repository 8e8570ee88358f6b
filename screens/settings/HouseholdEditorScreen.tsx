import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function HouseholdEditorScreen() {
  return (
    <TabScreen header={<TabHeader title="HouseholdEditor" />}>{null}</TabScreen>
  );
}
