import { createNoOps } from './createNoOps.mjs';

/** react-native-reanimated. Animations do not run, so an animated style keeps its initial value. */
export const reanimatedStub = {
  install(runtime) {
    let nextHandlerId = 1;
    const proxy = runtime.createHostObject('__reanimatedModuleProxy', {
      getStaticFeatureFlag: () => false,
      getSettledUpdates: () => [],
      registerEventHandler: () => nextHandlerId++,
      ...createNoOps(
        'applyCSSAnimations',
        'configureLayoutAnimationBatch',
        'markNodeAsRemovable',
        'registerCSSKeyframes',
        'runCSSTransition',
        'setCSSEventHandler',
        'setDynamicFeatureFlag',
        'setShouldAnimateExitingForTag',
        'setViewStyle',
        'unmarkNodeAsRemovable',
        'unregisterCSSAnimations',
        'unregisterCSSKeyframes',
        'unregisterCSSTransition',
        'unregisterEventHandler',
      ),
    });
    runtime.registerModule('ReanimatedModule', {
      installTurboModule() {
        runtime.global.__reanimatedModuleProxy = proxy;
        return true;
      },
    });
  },
};
