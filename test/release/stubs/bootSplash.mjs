/** react-native-bootsplash */
export class BootSplashStub {
  isVisible = false;

  install(runtime) {
    this.isVisible = true;
    runtime.registerModule('RNBootSplash', {
      getConstants: () => ({
        darkModeEnabled: runtime.device.system.colorScheme === 'dark',
      }),
      isVisible: () => this.isVisible,
      hide: async () => {
        this.isVisible = false;
      },
    });
  }
}
