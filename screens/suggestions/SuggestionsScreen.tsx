import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function SuggestionsScreen() {
  return (
    <TabScreen header={<TabHeader title="Suggestions" />}>{null}</TabScreen>
  );
}
