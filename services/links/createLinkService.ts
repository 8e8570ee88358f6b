import { Linking } from 'react-native';
import type { LinkService } from './LinkService';

export function createLinkService(): LinkService {
  return {
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
