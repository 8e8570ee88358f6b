import { SAFE_AREA_INSETS, WINDOW_FRAME } from '../host/metrics.mjs';

const WINDOW_METRICS = { insets: SAFE_AREA_INSETS, frame: WINDOW_FRAME };

/** react-native-safe-area-context. Its provider renders nothing until the first insets event. */
export const safeAreaContextStub = {
  install(runtime) {
    runtime.registerModule('RNCSafeAreaContext', {
      getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }),
    });
    runtime.fabric.addMountListener(node => {
      if (node.name !== 'RNCSafeAreaProvider') return;
      runtime.fabric.dispatchEvent(node, 'topInsetsChange', WINDOW_METRICS);
    });
  },
};
