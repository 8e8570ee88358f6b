import { useImperativeHandle } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';
import { BackCamera } from './BackCamera';
import type { PhotoCameraViewProps } from './CameraService';

export function PhotoCameraView({ ref, ...cameraProps }: PhotoCameraViewProps) {
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await output.capturePhotoToFile({}, {});
        return filePath;
      },
    }),
    [output],
  );
  return <BackCamera {...cameraProps} output={output} />;
}
