import { createNoOps } from './createNoOps.mjs';
import { EVENT_EMITTER_METHODS } from './eventEmitter.mjs';

/** react-native-keyboard-controller. The keyboard never appears. */
export const keyboardControllerStub = {
  install(runtime) {
    runtime.registerModule('KeyboardController', {
      ...EVENT_EMITTER_METHODS,
      getConstants: () => ({ keyboardBorderRadius: 0 }),
      ...createNoOps(
        'dismiss',
        'preload',
        'setDefaultMode',
        'setFocusTo',
        'setInputMode',
        'setTranslucent',
      ),
    });
  },
};
