import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps } from 'react';
import { Notice } from '../../components/Notice';
import { getAccessStatus, getFreePeriodEnd } from '../../domain/access/access';
import { toCalendarDate } from '../../domain/common/dates';
import { formatLongDate } from '../../i18n/dates';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { AppState } from '../../store/AppState';
import { STORE_NAME } from '../common/subscription/storeName';
import type { Checkout, CheckoutOutcome } from './useCheckout';

const NOTICES: Record<CheckoutOutcome, ComponentProps<typeof Notice>> = {
  pending: {
    tone: 'warning',
    icon: Hourglass,
    title: 'Waiting for approval',
    text: 'Your plan starts as soon as the purchase is approved. You don’t need to wait here.',
  },
  cancelled: {
    tone: 'neutral',
    icon: Info,
    title: 'Purchase cancelled',
    text: 'You haven’t been charged.',
  },
  failed: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'The purchase didn’t go through',
    text: 'Check your payment method and try again. If you were charged, tap Restore.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    title: 'Nothing to restore',
    text: `No active plan was found. Check that you’re signed in to ${STORE_NAME} with the account that bought it.`,
  },
  restoreFailed: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'Couldn’t restore',
    text: `Check that you’re online and signed in to ${STORE_NAME}, then try again.`,
  },
};

function selectOfflineAccessText({ access, today }: AppState): string {
  const freePeriodEnd = getFreePeriodEnd(access);
  if (!freePeriodEnd || getAccessStatus(access) !== 'free') {
    return 'You can still view and export everything.';
  }
  const endDate = formatLongDate(toCalendarDate(freePeriodEnd), today);
  return `Meanwhile, all of Putby works until ${endDate}.`;
}

export function CheckoutNotice({
  offer,
  outcome,
}: Pick<Checkout, 'offer' | 'outcome'>) {
  const offlineAccessText = useAppSelector(selectOfflineAccessText);
  const isUnreachable = offer.status === 'unreachable';

  if (outcome && !(isUnreachable && outcome === 'failed')) {
    return <Notice announced {...NOTICES[outcome]} />;
  }
  return (
    isUnreachable && (
      <Notice
        announced
        tone="warning"
        icon={CloudOff}
        title={`Can’t reach ${STORE_NAME}`}
        text={`Check your connection. ${offlineAccessText}`}
      />
    )
  );
}
