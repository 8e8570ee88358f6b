import type { ComponentType, Ref } from 'react';
import type { BarcodeFormat } from '../../domain/items/barcode';

export type CameraPermissionStatus =
  'granted' | 'denied' | 'restricted' | 'notDetermined';

export type BarcodeScan = { code: string; format: BarcodeFormat };

export type CameraViewProps = {
  /** Must be false while the screen is unfocused or the app is in the background. */
  isActive: boolean;
  /** Ignored when the camera has no torch. */
  isTorchOn: boolean;
  onError(error: Error): void;
};

export type BarcodeScannerViewProps = CameraViewProps & {
  /** Called for each code in every frame, so the caller must ignore repeats. Codes that can hold a date come first. */
  onScan(scan: BarcodeScan): void;
};

export type PhotoCameraHandle = {
  /** Resolves the path of a temporary JPEG, without `file://`. The caller deletes the file. */
  takePhoto(): Promise<string>;
};

export type PhotoCameraViewProps = CameraViewProps & {
  ref: Ref<PhotoCameraHandle>;
};

/** The views fill their parent and draw no controls. Mount them only while permission is granted. */
export interface CameraService {
  getPermissionStatus(): CameraPermissionStatus;
  /** Shows the system prompt if it is still available. Never resolves `notDetermined`. */
  requestPermission(): Promise<CameraPermissionStatus>;
  hasBackCamera(): Promise<boolean>;
  BarcodeScannerView: ComponentType<BarcodeScannerViewProps>;
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
}
