import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type RecognizedText = {
  text: string;
  /** Four corners, clockwise from top-left, in pixels of the upright image with a top-left origin. */
  corners: { x: number; y: number }[];
};

export interface Spec extends TurboModule {
  /** `filePath` is an absolute path without a `file://` scheme. The result order is unspecified. */
  recognizeText(filePath: string): Promise<RecognizedText[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTextRecognition');
