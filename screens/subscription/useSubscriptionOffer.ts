import { useEffect, useState } from 'react';
import { useActions } from '../../hooks/useActions';
import { useServices } from '../../hooks/useServices';
import type { SubscriptionOffer } from '../../services/billing/BillingService';

export type OfferState =
  | { status: 'loading' | 'unreachable' }
  | ({ status: 'loaded' } & SubscriptionOffer);

/** Loads the store's offer. Each load also refreshes the entitlement, because the cached one may be out of date. */
export function useSubscriptionOffer() {
  const { billing } = useServices();
  const actions = useActions();
  const [offer, setOffer] = useState<OfferState>({ status: 'loading' });
  const isLoading = offer.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    void actions.refreshEntitlement();
    billing.getOffer().then(
      loadedOffer => setOffer({ status: 'loaded', ...loadedOffer }),
      () => setOffer({ status: 'unreachable' }),
    );
  }, [actions, billing, isLoading]);

  return { offer, reloadOffer: () => setOffer({ status: 'loading' }) };
}

export function getTrialDayCount(offer: OfferState): number | null {
  return offer.status === 'loaded' ? offer.trialDayCount : null;
}
