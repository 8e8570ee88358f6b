import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import type { AccessStatus } from '../../domain/access/access';
import type { SubscriptionOffer } from '../../services/billing/BillingService';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallLink, PaywallLinks } from './PaywallLinks';
import { IS_APP_STORE } from '../common/subscription/storeName';
import type { Checkout } from './useCheckout';

function describeFirstPayment(
  trialDayCount: number | null,
  isPending: boolean,
) {
  if (trialDayCount !== null) {
    return plural(trialDayCount, {
      one: 'Billed after # day free.',
      other: 'Billed after # days free.',
    });
  }
  return isPending ? t`Billed once approved.` : t`Billed today.`;
}

function getPurchaseLabel(trialDayCount: number | null, isPending: boolean) {
  if (isPending) return t`Ask again`;
  return trialDayCount === null ? t`Subscribe` : t`Start trial`;
}

/** Both stores require the billed price to be more prominent than the trial. */
function OfferPrice({
  displayPrice,
  trialDayCount,
  isPending,
}: SubscriptionOffer & { isPending: boolean }) {
  const firstPaymentText = describeFirstPayment(trialDayCount, isPending);
  const renewalText = IS_APP_STORE
    ? t`Renews automatically until you cancel in the App Store.`
    : t`Renews automatically until you cancel in Google Play.`;
  return (
    <View accessible className="gap-0.5 pb-1">
      <Text variant="overline" color="primary" className="text-center">
        {t({
          message: 'Putby Monthly',
          comment: 'The name of the plan in the app stores',
        })}
      </Text>
      <Text variant="figureLarge" className="text-center">
        {t`${displayPrice} a month`}
      </Text>
      <Text variant="caption" color="textSecondary" className="text-center">
        {firstPaymentText} {renewalText}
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
        <LoadingState
          label={
            IS_APP_STORE
              ? t`Checking with the App Store…`
              : t`Checking with Google Play…`
          }
        />
      )}
      {offer.status !== 'loading' && !canPurchase && (
        <Button label={t`Try again`} onPress={checkout.retryOffer} />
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
          label={
            isRestoring
              ? t`Restoring…`
              : t({ message: 'Restore', context: 'a subscription' })
          }
          aria-busy={isRestoring}
          disabled={isPurchasing || isRestoring}
          onPress={() => checkout.restoreSubscription()}
        />
      </PaywallLinks>
    </View>
  );
}
