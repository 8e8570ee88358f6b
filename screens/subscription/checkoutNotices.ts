import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps } from 'react';
import type { Notice } from '../../components/Notice';
import { STORE_NAME } from '../common/subscription/storeName';

/** The result of a purchase or a restore that granted no access. */
export type CheckoutOutcome =
  'pending' | 'cancelled' | 'failed' | 'nothingToRestore' | 'restoreFailed';

export const CHECKOUT_NOTICES: Record<
  CheckoutOutcome,
  ComponentProps<typeof Notice> & { title: string }
> = {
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
