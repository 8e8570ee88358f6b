import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Notice } from '../../components/Notice';
import { getAccessStatus, getFreePeriodEnd } from '../../domain/access/access';
import { toCalendarDate } from '../../domain/common/dates';
import { formatLongDate } from '../../i18n/dates';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { AppState } from '../../store/AppState';
import { STORE_NAME } from '../common/subscription/storeName';
import { CHECKOUT_NOTICES } from './checkoutNotices';
import type { Checkout } from './useCheckout';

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
    return <Notice announced {...CHECKOUT_NOTICES[outcome]} />;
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
