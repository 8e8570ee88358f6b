import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

/** Each store has its own sentences, because the words around its name differ by language. */
export const IS_APP_STORE = Platform.OS === 'ios';

export const getStoreUnreachableMessage = () =>
  IS_APP_STORE
    ? t`Can’t reach the App Store. Check your connection, then try again.`
    : t`Can’t reach Google Play. Check your connection, then try again.`;
