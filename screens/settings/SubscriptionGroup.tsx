import { plural, t } from '@lingui/core/macro';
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
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import {
  IS_APP_STORE,
  getStoreUnreachableMessage,
} from '../common/subscription/storeName';
import { useSubscriptionManagement } from '../common/subscription/useSubscriptionManagement';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';

function describeAccess(access: AccessRecord) {
  const dayCount = countFreeDaysLeft(access);
  switch (getAccessStatus(access)) {
    case 'free':
      return {
        title: plural(dayCount, {
          one: '# free day left',
          other: '# free days left',
        }),
        caption: t`See the monthly plan`,
      };
    case 'trial':
      return { title: t`Free trial`, caption: t`Then the monthly plan` };
    case 'subscribed':
      return { title: t`Subscribed`, caption: t`Monthly plan` };
    case 'freePeriodEnded':
      return {
        title: t`Your free days have ended`,
        caption: t`Subscribe to make changes`,
      };
    case 'lapsed':
      return {
        title: t`Your plan has ended`,
        caption: t`Subscribe to make changes`,
      };
    case 'unverified':
      return {
        title: t`We couldn’t check your plan`,
        caption: t`Read-only until we can`,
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
    if (outcome === 'restored') showSuccess(t`Your subscription is restored`);
    else if (outcome === 'pending')
      showSuccess(t`Your purchase is still waiting for approval`);
    else if (outcome === 'failed') showError(getStoreUnreachableMessage());
    else
      showError(
        IS_APP_STORE
          ? t`No active plan was found in the App Store.`
          : t`No active plan was found in Google Play.`,
      );
  });

  return (
    <SettingsGroup title={t`Subscription`}>
      <SettingsRow
        icon={hasEnded ? Lock : BadgeCheck}
        tone={hasEnded ? 'warning' : 'primary'}
        {...describeAccess(access)}
        chevron
        onPress={() => navigation.navigate('Paywall')}
      />
      <SettingsRow
        icon={CreditCard}
        title={t`Manage subscription`}
        caption={IS_APP_STORE ? t`In the App Store` : t`In Google Play`}
        busy={isOpening}
        onPress={openManagement}
      />
      <SettingsRow
        icon={RotateCcw}
        title={t`Restore subscription`}
        caption={t`If you’ve subscribed before`}
        busy={isRestoring}
        onPress={restoreSubscription}
      />
    </SettingsGroup>
  );
}
