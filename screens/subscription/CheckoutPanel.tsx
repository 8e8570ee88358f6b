import { View } from 'react-native';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import type { AccessStatus } from '../../domain/access/access';
import { formatCount } from '../../i18n/numbers';
import type { SubscriptionOffer } from '../../services/billing/BillingService';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallLink, PaywallLinks } from './PaywallLinks';
import { STORE_NAME } from '../common/subscription/storeName';
import type { Checkout } from './useCheckout';

function describeFirstPayment(
  trialDayCount: number | null,
  isPending: boolean,
) {
  if (trialDayCount !== null)
    return `after ${formatCount(trialDayCount, 'day')} free.`;
  return isPending ? 'Billed once approved.' : 'Billed today.';
}

function getPurchaseLabel(trialDayCount: number | null, isPending: boolean) {
  if (isPending) return 'Ask again';
  return trialDayCount === null ? 'Subscribe' : 'Start trial';
}

/** Both stores require the billed price to be more prominent than the trial. */
function OfferPrice({
  displayPrice,
  trialDayCount,
  isPending,
}: SubscriptionOffer & { isPending: boolean }) {
  const firstPaymentText = describeFirstPayment(trialDayCount, isPending);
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

export function CheckoutPanel({
  checkout,
  status,
}: {
  checkout: Checkout;
  status: AccessStatus;
}) {
  const { offer, outcome, isPending, isPurchasing, isRestoring } = checkout;
  // An unverified plan may still be running, so no second one is offered.
  const canPurchase = status !== 'unverified' && offer.status === 'loaded';
  return (
    <View className="gap-2">
      <CheckoutNotice offer={offer} outcome={outcome} />
      {offer.status === 'loading' && (
        <LoadingState label={`Checking with ${STORE_NAME}…`} />
      )}
      {offer.status !== 'loading' && !canPurchase && (
        <Button label="Try again" onPress={checkout.retryOffer} />
      )}
      {canPurchase && (
        <>
          <OfferPrice {...offer} isPending={isPending} />
          <Button
            label={getPurchaseLabel(offer.trialDayCount, isPending)}
            variant={isPending ? 'secondary' : 'primary'}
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
