import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';
import { useToast } from '../../components/toast/useToast';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { selectIsPurchasePending } from '../common/subscription/selectors';
import { getCheckoutNotices, type CheckoutOutcome } from './checkoutNotices';
import { getTrialDayCount, useSubscriptionOffer } from './useSubscriptionOffer';

export type Checkout = ReturnType<typeof useCheckout>;

/** Holds the outcome for the Paywall's notice. One that arrives after the Paywall has closed becomes a toast. */
function useCheckoutOutcome() {
  const { showError, showSuccess } = useToast();
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function reportOutcome(nextOutcome: CheckoutOutcome) {
    const { title } = getCheckoutNotices()[nextOutcome];
    if (isMounted.current) {
      // The access record holds a pending purchase, and knows when it ends.
      setOutcome(nextOutcome === 'pending' ? null : nextOutcome);
    } else if (nextOutcome === 'pending') showSuccess(title);
    else showError(title);
  }

  return { outcome, reportOutcome, clearOutcome: () => setOutcome(null) };
}

/** Success is a toast, because the Paywall unmounts as soon as access is granted. */
export function useCheckout() {
  const actions = useActions();
  const { showSuccess } = useToast();
  const { offer, reloadOffer } = useSubscriptionOffer();
  const { outcome, reportOutcome, clearOutcome } = useCheckoutOutcome();
  const isPending = useAppSelector(selectIsPurchasePending);

  const [purchaseSubscription, isPurchasing] = useBusyAction(async () => {
    clearOutcome();
    const plan = getTrialDayCount(offer) === null ? 'monthly' : 'trial';
    const result = await actions.purchaseSubscription(plan);
    if (result === 'purchased') {
      showSuccess(
        plan === 'trial'
          ? t`Your free trial has started`
          : t`You’re subscribed`,
      );
      return;
    }
    reportOutcome(result);
    // The store may have withdrawn the offer, and repeating it would fail again.
    if (result === 'failed') reloadOffer();
  });

  const [restoreSubscription, isRestoring] = useBusyAction(async () => {
    clearOutcome();
    const result = await actions.restoreSubscription();
    if (result === 'restored') showSuccess(t`Your subscription is restored`);
    else reportOutcome(result === 'failed' ? 'restoreFailed' : result);
  });

  function retryOffer() {
    clearOutcome();
    reloadOffer();
  }

  return {
    offer,
    outcome: outcome ?? (isPending ? ('pending' as const) : null),
    isPending,
    isPurchasing,
    isRestoring,
    purchaseSubscription,
    restoreSubscription,
    retryOffer,
  };
}
