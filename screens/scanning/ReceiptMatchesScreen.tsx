import { plural, t } from '@lingui/core/macro';
import { useDeferredValue, useState } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import { useActions } from '../../hooks/useActions';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { LineSheet } from './review/LineSheet';
import { ManualChecksSheet } from './review/ManualChecksSheet';
import { PriceChangesSheet } from './review/PriceChangesSheet';
import { ReviewFooter } from './review/ReviewFooter';
import { ReviewList } from './review/ReviewList';
import {
  type ReceiptReview,
  useReceiptReview,
} from './review/useReceiptReview';

type ReceiptReviewScreenProps = ScreenProps<'ReceiptMatches'>;

function describeResult({ checkChanges, review }: ReceiptReview) {
  if (checkChanges.length === 0) return t`Your choices are saved`;
  const itemCount = checkChanges.length;
  return review.earlierScans.length > 0
    ? plural(itemCount, {
        one: 'Updated # item on your list',
        other: 'Updated # items on your list',
      })
    : plural(itemCount, {
        one: 'Checked # item on your list',
        other: 'Checked # items on your list',
      });
}

function ReviewContent({ navigation, route }: ReceiptReviewScreenProps) {
  const actions = useActions();
  const { showSuccess } = useToast();
  const review = useReceiptReview(route.params);
  const [openLineIndex, setOpenLineIndex] = useState<number | null>(null);
  const [isPricesOpen, setIsPricesOpen] = useState(false);
  const openLine = openLineIndex !== null && review.lines[openLineIndex];
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);
  const leaveScreen = useDiscardGuard(review.hasChanges);

  const [applyReceipt, isApplying] = useBusyAction(
    async (addsToManualChecks: boolean) => {
      if (!navigation.isFocused()) return;
      setIsQuestionOpen(false);
      const choices = { prices: review.prices, addsToManualChecks };
      if (!(await actions.applyReceipt(review.review, choices))) return;
      showSuccess(describeResult(review));
      leaveScreen();
    },
  );

  return (
    <StackScreen
      hasInputs={false}
      scrollable={false}
      header={
        <StackHeader title={t`Check your receipt`} onBack={navigation.goBack} />
      }
      footer={
        <ReviewFooter
          review={review}
          isApplying={isApplying}
          onApply={() =>
            review.manualChanges.length > 0
              ? setIsQuestionOpen(true)
              : applyReceipt(false)
          }
          onClose={navigation.goBack}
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
      {isQuestionOpen && (
        <ManualChecksSheet
          review={review}
          onChoose={applyReceipt}
          onClose={() => setIsQuestionOpen(false)}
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
      hasInputs={false}
      header={
        <StackHeader
          title={t`Check your receipt`}
          onBack={props.navigation.goBack}
        />
      }
    >
      <LoadingState label={t`Matching your receipt…`} />
    </StackScreen>
  );
}
