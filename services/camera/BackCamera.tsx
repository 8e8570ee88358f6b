import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from './CameraService';
import { useBackDevice } from './useBackDevice';

/** CameraX rejects a torch or focus request that a newer request or a stop supersedes. */
const CANCELLED_OPERATION_PATTERN = /OperationCanceledException/;

export function BackCamera({
  isActive,
  isTorchOn,
  onError,
  output,
}: CameraViewProps & { output: CameraOutput }) {
  const { device, zoom } = useBackDevice();
  const [isRunning, setIsRunning] = useState(false);
  if (!device) return null;

  // A stopped session refuses torch changes and turns the torch off, so the mode is set after each start.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  function handleError(error: Error) {
    if (!CANCELLED_OPERATION_PATTERN.test(error.message)) onError(error);
  }

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      zoom={zoom}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}
