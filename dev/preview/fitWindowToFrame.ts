// react-native-web reads the window size from visualViewport, and the app's window is the phone frame.
Object.defineProperties(window.visualViewport, {
  width: { get: () => document.body.clientWidth },
  height: { get: () => document.body.clientHeight },
});
