import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function EmergencyEditorScreen() {
  return (
    <TabScreen header={<TabHeader title="EmergencyEditor" />}>{null}</TabScreen>
  );
}
