/** react-native-screens. A new screen appears without a transition. */
export const screensStub = {
  install(runtime) {
    runtime.registerModule('RNSModule', {});
    runtime.fabric.addMountListener(node => {
      if (!['RNSScreen', 'RNSModalScreen'].includes(node.name)) return;
      runtime.fabric.dispatchEvent(node, 'topWillAppear');
      runtime.fabric.dispatchEvent(node, 'topAppear');
    });
  },
};
