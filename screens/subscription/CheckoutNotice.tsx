import { t } from '@lingui/core/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Notice } from '../../components/Notice';
import { getAccessStatus, getFreePeriodEnd } from '../../domain/access/access';
import { toCalendarDate } from '../../domain/common/dates';
import { formatLongDate } from '../../i18n/dates';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { AppState } from '../../store/AppState';
import { IS_APP_STORE } from '../common/subscription/storeName';
import { getCheckoutNotices } from './checkoutNotices';
import type { Checkout } from './useCheckout';

function selectOfflineAccessText({ access, today }: AppState): string {
  const freePeriodEnd = getFreePeriodEnd(access);
  if (!freePeriodEnd || getAccessStatus(access) !== 'free') {
    return t`You can still view and export everything.`;
  }
  const endDate = formatLongDate(toCalendarDate(freePeriodEnd), today);
  return t`Meanwhile, all of Putby works until ${endDate}.`;
}

export function CheckoutNotice({
  offer,
  outcome,
}: Pick<Checkout, 'offer' | 'outcome'>) {
  const offlineAccessText = useAppSelector(selectOfflineAccessText);
  const isUnreachable = offer.status === 'unreachable';

  if (outcome && !(isUnreachable && outcome === 'failed')) {
    return <Notice announced {...getCheckoutNotices()[outcome]} />;
  }
  return (
    isUnreachable && (
      <Notice
        announced
        tone="warning"
        icon={CloudOff}
        title={
          IS_APP_STORE
            ? t`Can’t reach the App Store`
            : t`Can’t reach Google Play`
        }
        text={`${t`Check your connection.`} ${offlineAccessText}`}
      />
    )
  );
}
