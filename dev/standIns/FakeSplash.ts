import type { SplashService } from '../../services/splash/SplashService';

export class FakeSplash implements SplashService {
  isVisible = true;

  async hide() {
    this.isVisible = false;
  }
}
