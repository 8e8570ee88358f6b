import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { type AccessStatus, isSubscribed } from '../../domain/access/access';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAccessStatus } from '../../store/selectors/records';
import { useIsLargeText } from '../../theme/layout';
import { CheckoutPanel } from './CheckoutPanel';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { PaywallHeading } from './PaywallHeading';
import { PaywallLinks } from './PaywallLinks';
import { PlanTimeline } from './PlanTimeline';
import { useCheckout } from './useCheckout';
import { getTrialDayCount } from './useSubscriptionOffer';

type PaywallProps = {
  /** Called when a purchase, a restore or a later approval grants access while the Paywall is open. */
  onSubscribed?: () => void;
};

/** Returns the status to display. Gaining access does not change it, so the text stays the same while the Paywall closes. */
function useDisplayedStatus(onSubscribed?: () => void): AccessStatus {
  const status = useAppSelector(selectAccessStatus);
  const [displayedStatus, setDisplayedStatus] = useState(status);
  const hasGainedAccess =
    isSubscribed(status) && !isSubscribed(displayedStatus);
  if (!hasGainedAccess && status !== displayedStatus) {
    setDisplayedStatus(status);
  }

  // Going back while unfocused would close the legal document on top instead.
  const isFocused = useIsFocused();
  const notifySubscribed = useEffectEvent(() => onSubscribed?.());
  useEffect(() => {
    if (hasGainedAccess && isFocused) notifySubscribed();
  }, [hasGainedAccess, isFocused]);

  return displayedStatus;
}

export function Paywall({ onSubscribed }: PaywallProps) {
  const navigation = useAppNavigation();
  const status = useDisplayedStatus(onSubscribed);
  const checkout = useCheckout();
  // At large text sizes, pinned controls would leave no room for the body.
  const isFooterPinned = !useIsLargeText();

  const footer = isSubscribed(status) ? (
    <View className="gap-2">
      <ManageSubscriptionButton />
      <PaywallLinks />
    </View>
  ) : (
    <CheckoutPanel checkout={checkout} status={status} />
  );

  return (
    <StackScreen
      header={<StackHeader onClose={navigation.goBack} />}
      footer={isFooterPinned && footer}
    >
      <PaywallHeading status={status} />
      <PlanTimeline trialDayCount={getTrialDayCount(checkout.offer)} />
      {!isFooterPinned && footer}
    </StackScreen>
  );
}
