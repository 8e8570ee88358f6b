import { useEffect, useImperativeHandle } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type {
  BarcodeScan,
  BarcodeScannerViewProps,
  CameraPermissionStatus,
  CameraService,
  CameraViewProps,
  PhotoCameraViewProps,
} from '../../services/camera/CameraService';
import { PackScene, ReceiptScene } from './cameraScenes';

type ViewProps = CameraViewProps & Partial<BarcodeScannerViewProps>;

function useViewRegistration(mountedViews: Set<ViewProps>, props: ViewProps) {
  useEffect(() => {
    mountedViews.add(props);
    return () => {
      mountedViews.delete(props);
    };
  }, [mountedViews, props]);
}

function createBarcodeScannerView(camera: FakeCamera) {
  return function BarcodeScannerView(props: BarcodeScannerViewProps) {
    useViewRegistration(camera.mountedViews, props);
    return (
      <Pressable
        role="button"
        aria-label="Simulate scan"
        style={StyleSheet.absoluteFill}
        onPress={() => camera.simulateScan()}
      >
        <PackScene isTorchOn={props.isTorchOn} />
      </Pressable>
    );
  };
}

function createPhotoCameraView(camera: FakeCamera) {
  return function PhotoCameraView({ ref, ...props }: PhotoCameraViewProps) {
    useViewRegistration(camera.mountedViews, props);
    useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }));
    return (
      <View style={StyleSheet.absoluteFill}>
        <ReceiptScene isTorchOn={props.isTorchOn} />
      </View>
    );
  };
}

export class FakeCamera implements CameraService {
  permissionStatus: CameraPermissionStatus = 'granted';
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied' = 'granted';
  isBackCameraPresent = true;
  /** Delivered when the scanner view is tapped. */
  defaultScan: BarcodeScan = { code: '5012345678900', format: 'ean-13' };
  shouldFailPhoto = false;
  photoPaths: string[] = [];
  readonly mountedViews = new Set<ViewProps>();

  BarcodeScannerView = createBarcodeScannerView(this);
  PhotoCameraView = createPhotoCameraView(this);

  /** The props of the view whose camera is running, if any. */
  get activeView() {
    return [...this.mountedViews].find(view => view.isActive);
  }

  getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    if (this.permissionStatus === 'notDetermined') {
      this.permissionStatus = this.promptResult;
    }
    return this.permissionStatus;
  }

  async hasBackCamera() {
    return this.isBackCameraPresent;
  }

  async takePhoto() {
    if (this.shouldFailPhoto || !this.activeView) {
      throw new Error('Simulated capture failure');
    }
    const path = `/cache/photo-${this.photoPaths.length + 1}.jpg`;
    this.photoPaths.push(path);
    return path;
  }

  /** Has no effect unless a scanner view is active. */
  simulateScan(scan = this.defaultScan) {
    this.activeView?.onScan?.(scan);
  }

  simulateError() {
    this.activeView?.onError(new Error('Simulated camera failure'));
  }
}
