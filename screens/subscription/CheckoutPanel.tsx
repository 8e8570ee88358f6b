import { View } from 'react-native';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import { formatCount } from '../../i18n/numbers';
import type { SubscriptionOffer } from '../../services/billing/BillingService';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallLink, PaywallLinks } from './PaywallLinks';
import { STORE_NAME } from '../common/subscription/storeName';
import type { Checkout } from './useCheckout';

/** Both stores require the billed price to be more prominent than the trial. */
function OfferPrice({ displayPrice, trialDayCount }: SubscriptionOffer) {
  const firstPaymentText =
    trialDayCount === null
      ? 'Billed today.'
      : `after ${formatCount(trialDayCount, 'day')} free.`;
  return (
    <View accessible className="gap-0.5 pb-1">
      <Text variant="overline" color="primary" className="text-center">
        Putby Monthly
      </Text>
      <Text variant="figureLarge" className="text-center">
        {displayPrice} a month
      </Text>
      <Text variant="caption" color="textSecondary" className="text-center">
        {firstPaymentText} Renews automatically until you cancel in {STORE_NAME}
        .
      </Text>
    </View>
  );
}

export function CheckoutPanel({ checkout }: { checkout: Checkout }) {
  const { offer, outcome, isPurchasing, isRestoring } = checkout;
  return (
    <View className="gap-2">
      <CheckoutNotice offer={offer} outcome={outcome} />
      {offer.status === 'loading' && (
        <LoadingState label={`Checking with ${STORE_NAME}…`} />
      )}
      {offer.status === 'unreachable' && (
        <Button label="Try again" onPress={checkout.retryOffer} />
      )}
      {offer.status === 'loaded' && (
        <>
          <OfferPrice {...offer} />
          <Button
            label={offer.trialDayCount === null ? 'Subscribe' : 'Start trial'}
            busy={isPurchasing}
            disabled={isRestoring}
            onPress={checkout.purchaseSubscription}
          />
        </>
      )}
      <PaywallLinks>
        <PaywallLink
          label={isRestoring ? 'Restoring…' : 'Restore'}
          aria-busy={isRestoring}
          disabled={isPurchasing || isRestoring}
          onPress={() => checkout.restoreSubscription()}
        />
      </PaywallLinks>
    </View>
  );
}
