import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function BarcodeScanScreen() {
  return (
    <TabScreen header={<TabHeader title="BarcodeScan" />}>{null}</TabScreen>
  );
}
