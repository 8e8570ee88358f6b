import { t } from '@lingui/core/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../../../components/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import {
  selectAccessStatus,
  selectIsReadOnly,
} from '../../../store/selectors/records';
import { selectIsPurchasePending } from './selectors';
import { useEntitlementRetry } from './useEntitlementRetry';

type BannerProps = { className?: string };

function UnverifiedBanner({ className }: BannerProps) {
  const [retryCheck, isChecking] = useEntitlementRetry();
  return (
    <Notice
      tone="neutral"
      icon={CloudOff}
      title={t`We couldn’t check your plan`}
      text={t`Putby is read-only until we can.`}
      action={{
        label: isChecking ? t`Checking…` : t`Try again`,
        onPress: retryCheck,
      }}
      className={className}
    />
  );
}

/** Renders nothing while the app is editable. */
export function ReadOnlyBanner({ className }: BannerProps) {
  const navigation = useAppNavigation();
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const status = useAppSelector(selectAccessStatus);
  const isPending = useAppSelector(selectIsPurchasePending);
  if (!isReadOnly) return null;
  if (status === 'unverified')
    return <UnverifiedBanner className={className} />;
  return (
    <Notice
      tone="neutral"
      icon={Lock}
      title={t`Read-only for now`}
      text={
        isPending
          ? t`Your purchase is waiting for approval.`
          : t`Everything is still here to view and export.`
      }
      action={{
        label: isPending ? t`Details` : t`Subscribe`,
        onPress: () => navigation.navigate('Paywall'),
      }}
      className={className}
    />
  );
}
