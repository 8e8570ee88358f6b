import { useState } from 'react';
import { useToast } from '../../components/toast/useToast';
import { useActions } from '../../hooks/useActions';
import { useBusyAction } from '../../hooks/useBusyAction';
import { getTrialDayCount, useSubscriptionOffer } from './useSubscriptionOffer';

/** The result of a purchase or a restore that granted no access. */
export type CheckoutOutcome =
  'pending' | 'cancelled' | 'failed' | 'nothingToRestore' | 'restoreFailed';

export type Checkout = ReturnType<typeof useCheckout>;

/** Success is a toast, because the Paywall unmounts as soon as access is granted. */
export function useCheckout() {
  const actions = useActions();
  const { showSuccess } = useToast();
  const { offer, reloadOffer } = useSubscriptionOffer();
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);

  const [purchaseSubscription, isPurchasing] = useBusyAction(async () => {
    setOutcome(null);
    const plan = getTrialDayCount(offer) === null ? 'monthly' : 'trial';
    const result = await actions.purchaseSubscription(plan);
    if (result === 'purchased') {
      showSuccess(
        plan === 'trial' ? 'Your free trial has started' : 'You’re subscribed',
      );
      return;
    }
    setOutcome(result);
    // The store may have withdrawn the offer, and repeating it would fail again.
    if (result === 'failed') reloadOffer();
  });

  const [restoreSubscription, isRestoring] = useBusyAction(async () => {
    setOutcome(null);
    const result = await actions.restoreSubscription();
    if (result === 'restored') showSuccess('Your subscription is restored');
    else setOutcome(result === 'failed' ? 'restoreFailed' : result);
  });

  function retryOffer() {
    setOutcome(null);
    reloadOffer();
  }

  return {
    offer,
    outcome,
    isPurchasing,
    isRestoring,
    purchaseSubscription,
    restoreSubscription,
    retryOffer,
  };
}
