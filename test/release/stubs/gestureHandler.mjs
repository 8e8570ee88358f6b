import { createNoOps } from './createNoOps.mjs';

/** react-native-gesture-handler. No gesture is recognised. */
export const gestureHandlerStub = {
  install(runtime) {
    runtime.registerModule('RNGestureHandlerModule', {
      installUIRuntimeBindings: () => true,
      getModuleId: () => 0,
      ...createNoOps(
        'attachGestureHandler',
        'configureRelations',
        'createGestureHandler',
        'dropGestureHandler',
        'flushOperations',
        'setGestureHandlerConfig',
        'updateGestureHandlerConfig',
      ),
    });
  },
};
