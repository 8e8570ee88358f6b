import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ReceiptReviewScreen() {
  return (
    <TabScreen header={<TabHeader title="ReceiptReview" />}>{null}</TabScreen>
  );
}
