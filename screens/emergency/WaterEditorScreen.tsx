import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function WaterEditorScreen() {
  return (
    <TabScreen header={<TabHeader title="WaterEditor" />}>{null}</TabScreen>
  );
}
