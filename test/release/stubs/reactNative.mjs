import { WINDOW_FRAME } from '../host/metrics.mjs';
import { createNoOps } from './createNoOps.mjs';
import { EVENT_EMITTER_METHODS } from './eventEmitter.mjs';

const REACT_NATIVE_VERSION = { major: 0, minor: 86, patch: 3 };
const IOS_CONSTANTS = {
  osVersion: '27.0',
  systemName: 'iOS',
  interfaceIdiom: 'phone',
};
const ANDROID_CONSTANTS = { Version: 36, Release: '16', uiMode: 'normal' };

/** Modules that JavaScript probes and works without. */
const ABSENT_MODULES = [
  'FrameRateLogger',
  'NativePerformanceCxx',
  'RNEdgeToEdge',
  'UIManager',
];

/** The flags that ReactNativeFeatureFlagsOverridesOSSStable.h sets. JavaScript has the same defaults as C++ for the rest. */
const ENABLED_FEATURE_FLAGS = [
  'enableBridgelessArchitecture',
  'enableFabricRenderer',
  'useNativeViewConfigsInBridgelessMode',
  'useTurboModules',
];

const createFeatureFlags = () =>
  new Proxy(
    {},
    {
      has: () => true,
      get: (_, name) => () => ENABLED_FEATURE_FLAGS.includes(name) || undefined,
    },
  );

/** React Native's core modules, apart from networking. */
export class ReactNativeStub {
  colorScheme = 'light';
  /** Applies from the next launch. */
  fontScale = 1;
  statusBarStyle = null;
  openedUrls = [];
  announcements = [];
  /** How often Android's back button fell through to the system. */
  exitCount = 0;
  #appState = 'active';
  #device;

  constructor(device) {
    this.#device = device;
  }

  async setColorScheme(colorScheme) {
    this.colorScheme = colorScheme;
    this.#device.runtime.emitDeviceEvent('appearanceChanged', { colorScheme });
    await this.#device.settle();
  }

  /** `appState` is `active` or `background`. iOS passes through `inactive` on the way out. */
  async setAppState(appState) {
    const isLeavingIos = this.#device.isIos && appState === 'background';
    for (const state of isLeavingIos ? ['inactive', appState] : [appState]) {
      this.#appState = state;
      this.#device.runtime.emitDeviceEvent('appStateDidChange', {
        app_state: state,
      });
    }
    await this.#device.settle();
  }

  install(runtime) {
    this.#appState = 'active';
    ABSENT_MODULES.forEach(name => runtime.registerModule(name, null));
    const modules = {
      ...this.#createEngineModules(runtime),
      ...this.#createSystemModules(runtime),
      ...this.#createAccessibilityModules(runtime),
    };
    for (const [name, members] of Object.entries(modules)) {
      runtime.registerModule(name, members);
    }
  }

  #createEngineModules(runtime) {
    const { global } = runtime;
    const formatFrame = ({ methodName, file, lineNumber, column }) =>
      `\n    at ${methodName} (${file}:${lineNumber}:${column + 1})`;
    return {
      NativeReactNativeFeatureFlagsCxx: createFeatureFlags(),
      NativeMicrotasksCxx: {
        queueMicrotask: callback =>
          queueMicrotask(() => runtime.runTask(callback)),
      },
      NativeIdleCallbacksCxx: {
        requestIdleCallback: callback =>
          global.setTimeout(callback, 0, {
            didTimeout: false,
            timeRemaining: () => 50,
          }),
        cancelIdleCallback: global.clearTimeout,
      },
      ExceptionsManager: {
        reportException: ({ message, stack }) =>
          runtime.reportProblem(message + stack.map(formatFrame).join('')),
      },
      SourceCode: {
        getConstants: () => ({
          scriptURL: this.#device.isIos
            ? 'file:///Putby.app/main.jsbundle'
            : 'assets://index.android.bundle',
        }),
      },
    };
  }

  #createSystemModules(runtime) {
    const { isIos } = this.#device;
    const { width, height } = WINDOW_FRAME;
    const metrics = { width, height, scale: 3, fontScale: this.fontScale };
    const linking = {
      ...EVENT_EMITTER_METHODS,
      getInitialURL: async () => null,
      openURL: async url => void this.openedUrls.push(url),
      openSettings: async () => void this.openedUrls.push('app-settings:'),
    };
    return {
      PlatformConstants: {
        getConstants: () => ({
          ...(isIos ? IOS_CONSTANTS : ANDROID_CONSTANTS),
          reactNativeVersion: REACT_NATIVE_VERSION,
          isTesting: false,
        }),
      },
      DeviceInfo: {
        getConstants: () => ({
          Dimensions: { window: metrics, screen: metrics },
          isEdgeToEdge: true,
        }),
      },
      ImageLoader: {},
      I18nManager: { getConstants: () => ({ isRTL: false }) },
      AppState: {
        ...EVENT_EMITTER_METHODS,
        getConstants: () => ({ initialAppState: this.#appState }),
        getCurrentAppState: onSuccess =>
          runtime.scheduleTask(() => onSuccess({ app_state: this.#appState })),
      },
      Appearance: {
        ...EVENT_EMITTER_METHODS,
        getColorScheme: () => this.colorScheme,
      },
      StatusBarManager: {
        ...EVENT_EMITTER_METHODS,
        ...createNoOps('setColor', 'setHidden', 'setTranslucent'),
        ...createNoOps('setNetworkActivityIndicatorVisible'),
        getConstants: () => ({ HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0 }),
        setStyle: style => (this.statusBarStyle = style),
      },
      LinkingManager: isIos ? linking : null,
      IntentAndroid: isIos ? null : linking,
      KeyboardObserver: isIos ? EVENT_EMITTER_METHODS : null,
      ModalManager: null,
      SoundManager: isIos ? null : createNoOps('playTouchSound'),
      DeviceEventManager: isIos
        ? null
        : { invokeDefaultBackPressHandler: () => this.exitCount++ },
    };
  }

  #createAccessibilityModules(runtime) {
    const answerFalse = onSuccess =>
      runtime.scheduleTask(() => onSuccess(false));
    const announceForAccessibility = text => this.announcements.push(text);
    return {
      AccessibilityManager: this.#device.isIos
        ? {
            getCurrentReduceMotionState: answerFalse,
            getCurrentVoiceOverState: answerFalse,
            announceForAccessibility,
            announceForAccessibilityWithOptions: announceForAccessibility,
          }
        : null,
      AccessibilityInfo: this.#device.isIos
        ? null
        : {
            isReduceMotionEnabled: answerFalse,
            isTouchExplorationEnabled: answerFalse,
            getRecommendedTimeoutMillis: (timeoutMs, onSuccess) =>
              runtime.scheduleTask(() => onSuccess(timeoutMs)),
            announceForAccessibility,
          },
    };
  }
}
