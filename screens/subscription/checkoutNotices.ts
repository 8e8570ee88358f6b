import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps } from 'react';
import type { Notice } from '../../components/Notice';
import { IS_APP_STORE } from '../common/subscription/storeName';

/** The result of a purchase or a restore that granted no access. */
export type CheckoutOutcome =
  'pending' | 'cancelled' | 'failed' | 'nothingToRestore' | 'restoreFailed';

export const getCheckoutNotices = (): Record<
  CheckoutOutcome,
  ComponentProps<typeof Notice> & { title: string }
> => ({
  pending: {
    tone: 'warning',
    icon: Hourglass,
    title: t`Waiting for approval`,
    text: t`Your plan starts as soon as the purchase is approved. You don’t need to wait here.`,
  },
  cancelled: {
    tone: 'neutral',
    icon: Info,
    title: t`Purchase canceled`,
    text: t`You haven’t been charged.`,
  },
  failed: {
    tone: 'danger',
    icon: CircleAlert,
    title: t`The purchase didn’t go through`,
    text: t`Check your payment method and try again. If you were charged, tap Restore.`,
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    title: t`Nothing to restore`,
    text: IS_APP_STORE
      ? t`No active plan was found. Check that you’re signed in to the App Store with the account that bought it.`
      : t`No active plan was found. Check that you’re signed in to Google Play with the account that bought it.`,
  },
  restoreFailed: {
    tone: 'danger',
    icon: CircleAlert,
    title: t`Couldn’t restore`,
    text: IS_APP_STORE
      ? t`Check that you’re online and signed in to the App Store, then try again.`
      : t`Check that you’re online and signed in to Google Play, then try again.`,
  },
});
