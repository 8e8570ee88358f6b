import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function SuggestionDetailsScreen() {
  return (
    <TabScreen header={<TabHeader title="SuggestionDetails" />}>
      {null}
    </TabScreen>
  );
}
