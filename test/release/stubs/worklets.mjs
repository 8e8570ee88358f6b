import { createNoOps } from './createNoOps.mjs';

const SERIALIZABLE_KINDS = [
  'Array',
  'Boolean',
  'HostObject',
  'Map',
  'NonWorkletFunction',
  'Null',
  'Number',
  'Object',
  'RegExp',
  'Set',
  'String',
  'TurboModuleLike',
  'Undefined',
  'Worklet',
];

const createReference = () => ({});

/** react-native-worklets. There is no UI runtime: worklets are serialised and never run. */
export const workletsStub = {
  install(runtime) {
    const serializers = SERIALIZABLE_KINDS.map(kind => [
      `createSerializable${kind}`,
      createReference,
    ]);
    // A plain object, because the checks of createHostObject would dominate a benchmark of these calls.
    runtime.global.__workletsModuleProxy = {
      ...Object.fromEntries(serializers),
      createCustomSerializable: createReference,
      createShareable: createReference,
      createSynchronizable: createReference,
      getUIRuntimeHolder: createReference,
      getUISchedulerHolder: createReference,
      getStaticFeatureFlag: () => false,
      synchronizableGetDirty: () => false,
      ...createNoOps(
        'registerCustomSerializable',
        'runOnUISync',
        'scheduleOnUI',
        'setDynamicFeatureFlag',
        'synchronizableSetBlocking',
        'synchronizableSetDirty',
      ),
    };
    runtime.registerModule('WorkletsModule', {});
  },
};
