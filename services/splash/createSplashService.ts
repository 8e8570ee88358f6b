import BootSplash from 'react-native-bootsplash';
import type { SplashService } from './SplashService';

export function createSplashService(): SplashService {
  return { hide: () => BootSplash.hide({ fade: true }) };
}
