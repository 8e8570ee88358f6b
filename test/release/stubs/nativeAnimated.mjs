import { createNoOps } from './createNoOps.mjs';
import { EVENT_EMITTER_METHODS } from './eventEmitter.mjs';

/** The native driver of React Native's `Animated`. An animation finishes in the next macrotask. */
export const nativeAnimatedStub = {
  install(runtime) {
    const members = {
      ...EVENT_EMITTER_METHODS,
      startAnimatingNode: (_animationId, _nodeTag, _config, onEnd) =>
        runtime.scheduleTask(() => onEnd({ finished: true })),
      ...createNoOps(
        'addAnimatedEventToView',
        'connectAnimatedNodes',
        'connectAnimatedNodeToView',
        'createAnimatedNode',
        'disconnectAnimatedNodeFromView',
        'disconnectAnimatedNodes',
        'dropAnimatedNode',
        'finishOperationBatch',
        'getValue',
        'removeAnimatedEventFromView',
        'restoreDefaultValues',
        'setAnimatedNodeValue',
        'startListeningToAnimatedNodeValue',
        'startOperationBatch',
        'stopAnimation',
        'stopListeningToAnimatedNodeValue',
      ),
      queueAndExecuteBatchedOperations: undefined,
    };
    const { isIos } = runtime.device;
    runtime.registerModule('NativeAnimatedTurboModule', isIos ? members : null);
    runtime.registerModule('NativeAnimatedModule', isIos ? null : members);
  },
};
