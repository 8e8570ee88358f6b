import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ReminderSettingsScreen() {
  return (
    <TabScreen header={<TabHeader title="ReminderSettings" />}>
      {null}
    </TabScreen>
  );
}
