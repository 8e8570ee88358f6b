const ROW_WIDTH = 600;
const ROW_HEIGHT = 20;
const ROW_PITCH = 40;

function createRecognizedText(text, rowIndex) {
  const top = rowIndex * ROW_PITCH;
  const bottom = top + ROW_HEIGHT;
  const corners = [
    { x: 0, y: top },
    { x: ROW_WIDTH, y: top },
    { x: ROW_WIDTH, y: bottom },
    { x: 0, y: bottom },
  ];
  return { text, corners };
}

/** The app's NativeTextRecognition module. A photo from the camera stub is a text file of its printed rows. */
export const textRecognitionStub = {
  install(runtime) {
    runtime.registerModule('NativeTextRecognition', {
      async recognizeText(filePath) {
        const text = runtime.device.fileSystem.readFile(filePath).toString();
        // The module's result order is unspecified.
        return text
          .split('\n')
          .filter(Boolean)
          .map(createRecognizedText)
          .reverse();
      },
    });
  },
};
