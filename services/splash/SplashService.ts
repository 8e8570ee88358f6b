export interface SplashService {
  hide(): Promise<void>;
}
