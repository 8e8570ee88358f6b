import { useDeferredValue, useState } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import { formatCount } from '../../i18n/numbers';
import { useActions } from '../../hooks/useActions';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { LineSheet } from './review/LineSheet';
import { PriceChangesSheet } from './review/PriceChangesSheet';
import { ReviewFooter } from './review/ReviewFooter';
import { ReviewList } from './review/ReviewList';
import {
  type ReceiptReview,
  useReceiptReview,
} from './review/useReceiptReview';

const TITLE = 'Check your receipt';

type ReceiptReviewScreenProps = ScreenProps<'ReceiptMatches'>;

function describeResult({ purchases, isAlreadyCounted }: ReceiptReview) {
  if (purchases.length === 0) return 'Saved for your next receipt';
  const itemCount = purchases.filter(
    ({ itemId }) => !isAlreadyCounted(itemId),
  ).length;
  return itemCount > 0
    ? `Ticked ${formatCount(itemCount, 'item')} on your list`
    : 'That receipt was already counted';
}

function ReviewContent({ navigation, route }: ReceiptReviewScreenProps) {
  const actions = useActions();
  const { showSuccess } = useToast();
  const review = useReceiptReview(route.params.lines);
  const [openLineIndex, setOpenLineIndex] = useState<number | null>(null);
  const [isPricesOpen, setIsPricesOpen] = useState(false);
  const openLine = openLineIndex !== null && review.lines[openLineIndex];
  const leaveScreen = useDiscardGuard(
    review.acceptedLineCount > 0 || review.hasAssignments,
  );

  const [applyReceipt, isApplying] = useBusyAction(async () => {
    if (!navigation.isFocused()) return;
    if (!(await actions.applyReceipt(review.createReviewedReceipt()))) return;
    showSuccess(describeResult(review));
    leaveScreen();
  });

  return (
    <StackScreen
      scrollable={false}
      header={<StackHeader title={TITLE} onBack={navigation.goBack} />}
      footer={
        <ReviewFooter
          review={review}
          isApplying={isApplying}
          onApply={applyReceipt}
          onOpenPrices={() => setIsPricesOpen(true)}
          onRescan={() => navigation.replace('ReceiptCamera')}
        />
      }
    >
      <ReviewList review={review} onOpenLine={setOpenLineIndex} />
      {openLine && (
        <LineSheet
          line={openLine}
          review={review}
          onClose={() => setOpenLineIndex(null)}
        />
      )}
      {isPricesOpen && (
        <PriceChangesSheet
          review={review}
          onClose={() => setIsPricesOpen(false)}
        />
      )}
    </StackScreen>
  );
}

export function ReceiptMatchesScreen(props: ReceiptReviewScreenProps) {
  // Matching runs in a second render, after the first has started the native transition.
  const hasCommitted = useDeferredValue(true, false);
  if (hasCommitted) return <ReviewContent {...props} />;
  return (
    <StackScreen
      header={<StackHeader title={TITLE} onBack={props.navigation.goBack} />}
    >
      <LoadingState label="Matching your receipt…" />
    </StackScreen>
  );
}
