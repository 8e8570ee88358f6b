import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useToast } from '../../components/toast/useToast';
import {
  type AccessRecord,
  getAccessStatus,
  isReadOnly,
  countFreeDaysLeft,
} from '../../domain/access/access';
import { formatCount } from '../../i18n/numbers';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import {
  STORE_NAME,
  STORE_UNREACHABLE_MESSAGE,
} from '../common/subscription/storeName';
import { useSubscriptionManagement } from '../common/subscription/useSubscriptionManagement';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';

const READ_ONLY_CAPTION = 'Subscribe to make changes';

function describeAccess(access: AccessRecord) {
  switch (getAccessStatus(access)) {
    case 'free':
      return {
        title: `${formatCount(countFreeDaysLeft(access), 'free day')} left`,
        caption: 'See the monthly plan',
      };
    case 'trial':
      return { title: 'Free trial', caption: 'Then the monthly plan' };
    case 'subscribed':
      return { title: 'Subscribed', caption: 'Monthly plan' };
    case 'freePeriodEnded':
      return { title: 'Your free days have ended', caption: READ_ONLY_CAPTION };
    case 'lapsed':
      return { title: 'Your plan has ended', caption: READ_ONLY_CAPTION };
    case 'unverified':
      return {
        title: 'We couldn’t check your plan',
        caption: 'Read-only until we can',
      };
  }
}

export function SubscriptionGroup() {
  const navigation = useAppNavigation();
  const actions = useActions();
  const { showError, showSuccess } = useToast();
  const access = useAppSelector(state => state.access);
  const hasEnded = isReadOnly(access);

  const [openManagement, isOpening] = useSubscriptionManagement();

  const [restoreSubscription, isRestoring] = useBusyAction(async () => {
    const outcome = await actions.restoreSubscription();
    if (outcome === 'restored') showSuccess('Your subscription is restored');
    else if (outcome === 'pending')
      showSuccess('Your purchase is still waiting for approval');
    else if (outcome === 'failed') showError(STORE_UNREACHABLE_MESSAGE);
    else showError(`No active plan was found in ${STORE_NAME}.`);
  });

  return (
    <SettingsGroup title="Subscription">
      <SettingsRow
        icon={hasEnded ? Lock : BadgeCheck}
        tone={hasEnded ? 'warning' : 'primary'}
        {...describeAccess(access)}
        chevron
        onPress={() => navigation.navigate('Paywall')}
      />
      <SettingsRow
        icon={CreditCard}
        title="Manage subscription"
        caption={`In ${STORE_NAME}`}
        busy={isOpening}
        onPress={openManagement}
      />
      <SettingsRow
        icon={RotateCcw}
        title="Restore subscription"
        caption="If you’ve subscribed before"
        busy={isRestoring}
        onPress={restoreSubscription}
      />
    </SettingsGroup>
  );
}
