import {
  getDefaultCameraDevice,
  type PermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';
import { BarcodeScannerView } from './BarcodeScannerView';
import type { CameraPermissionStatus, CameraService } from './CameraService';
import { PhotoCameraView } from './PhotoCameraView';

const PERMISSION_STATUSES: Record<PermissionStatus, CameraPermissionStatus> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'restricted',
  'not-determined': 'notDetermined',
};

function getPermissionStatus(): CameraPermissionStatus {
  return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
}

async function requestPermission(): Promise<CameraPermissionStatus> {
  if (await VisionCamera.requestCameraPermission()) return 'granted';
  // Android still reports `not-determined` after a first refusal.
  return getPermissionStatus() === 'restricted' ? 'restricted' : 'denied';
}

export function createCameraService(): CameraService {
  return {
    getPermissionStatus,
    requestPermission,
    hasBackCamera: async () => Boolean(await getDefaultCameraDevice('back')),
    BarcodeScannerView,
    PhotoCameraView,
  };
}
