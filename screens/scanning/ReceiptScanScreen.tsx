import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ReceiptScanScreen() {
  return (
    <TabScreen header={<TabHeader title="ReceiptScan" />}>{null}</TabScreen>
  );
}
