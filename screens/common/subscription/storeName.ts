import { Platform } from 'react-native';

/** Written for the middle of a sentence. App Store review rejects text that names another platform. */
export const STORE_NAME =
  Platform.OS === 'ios' ? 'the App Store' : 'Google Play';

export const STORE_UNREACHABLE_MESSAGE = `Can’t reach ${STORE_NAME}. Check your connection, then try again.`;
