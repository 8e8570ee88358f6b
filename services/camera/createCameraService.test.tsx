import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import {
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import { createCameraService } from './createCameraService';

// Each mocked scanner hook returns its options as the output.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: object => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: options => options,
  usePhotoOutput: ({ containerFormat }) => ({
    capturePhotoToFile: async () => ({
      filePath: `/tmp/photo.${containerFormat}`,
    }),
  }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

const service = createCameraService();
const { BarcodeScannerView, PhotoCameraView } = service;
const onScan = jest.fn();
const onError = jest.fn();

const getCameraProps = () => screen.root.props;
const createScanner = props => (
  <BarcodeScannerView isActive isTorchOn {...{ onScan, onError, ...props }} />
);

function emitCodes(codes) {
  const [output] = getCameraProps().outputs;
  if (Platform.OS === 'ios') {
    output.onObjectsScanned(codes.map(([type, value]) => ({ type, value })));
  } else {
    output.onBarcodeScanned(
      codes.map(([format, rawValue]) => ({ format, rawValue })),
    );
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({ hasTorch: true, physicalDevices: [] });
});

it.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'restricted'],
  ['not-determined', 'notDetermined'],
])('reports permission %s as %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(service.getPermissionStatus()).toBe(expected);
});

it.each([
  [true, 'authorized', 'granted'],
  [false, 'not-determined', 'denied'],
  [false, 'restricted', 'restricted'],
])(
  'resolves a request that returns %s with status %s as %s',
  async (isGranted, status, expected) => {
    VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);
    VisionCamera.cameraPermissionStatus = status;
    expect(await service.requestPermission()).toBe(expected);
  },
);

it.each([
  [{ id: 'back' }, true],
  [undefined, false],
])('resolves hasBackCamera for device %j', async (device, expected) => {
  getDefaultCameraDevice.mockResolvedValue(device);
  expect(await service.hasBackCamera()).toBe(expected);
});

it('renders nothing without a back camera', () => {
  useCameraDevice.mockReturnValue(undefined);
  render(createScanner());
  expect(screen.toJSON()).toBeNull();
});

function renderWithLenses(lensTypes) {
  useCameraDevice.mockImplementation((_position, filter) =>
    filter
      ? {
          id: 'multiLens',
          physicalDevices: lensTypes.map(type => ({ type })),
          zoomLensSwitchFactors: [2],
        }
      : { id: 'default' },
  );
  render(createScanner());
  const { device, zoom } = getCameraProps();
  return { id: device.id, zoom };
}

it('opens the multi-lens device at its wide lens, on iOS only', () => {
  expect(renderWithLenses(['ultra-wide-angle', 'wide-angle'])).toEqual(
    Platform.OS === 'ios' ? { id: 'multiLens', zoom: 2 } : { id: 'default' },
  );
});

it('opens the default device on a phone with no ultra-wide lens', () => {
  expect(renderWithLenses(['wide-angle', 'telephoto'])).toEqual({
    id: 'default',
  });
});

it('reports each readable code in a frame, those that can hold a date first', () => {
  render(createScanner());
  emitCodes([
    ['ean-13', undefined],
    ['unknown', '123'],
    ['upc-e', '04252614'],
    ['data-matrix', '0105012345678900'],
  ]);
  expect(onScan.mock.calls).toEqual([
    [{ code: '0105012345678900', format: 'data-matrix' }],
    [{ code: '04252614', format: 'upc-e' }],
  ]);
});

it('enables and reports QR codes under the name that the platform uses', () => {
  const nativeFormat = Platform.OS === 'ios' ? 'qr' : 'qr-code';
  render(createScanner());
  const [{ types, barcodeFormats }] = getCameraProps().outputs;
  emitCodes([[nativeFormat, 'text']]);
  expect(types ?? barcodeFormats).toContain(nativeFormat);
  expect(onScan.mock.calls).toEqual([[{ code: 'text', format: 'qr' }]]);
});

it('sets the torch only while the session runs', () => {
  render(createScanner());
  expect(getCameraProps().torchMode).toBeUndefined();
  act(() => getCameraProps().onStarted());
  expect(getCameraProps().torchMode).toBe('on');
  screen.rerender(createScanner({ isActive: false }));
  expect(getCameraProps()).toMatchObject({
    isActive: false,
    torchMode: undefined,
  });
});

it('does not set the torch on a camera that has none', () => {
  useCameraDevice.mockReturnValue({ hasTorch: false, physicalDevices: [] });
  render(createScanner());
  act(() => getCameraProps().onStarted());
  expect(getCameraProps().torchMode).toBeUndefined();
});

it('reports camera errors except superseded requests', () => {
  render(createScanner());
  const error = new Error('Camera is in use');
  getCameraProps().onError(error);
  getCameraProps().onError(
    new Error('CameraControl$OperationCanceledException: Camera is not active'),
  );
  expect(onError.mock.calls).toEqual([[error]]);
});

it('takes a JPEG photo and resolves its path', async () => {
  const ref = createRef();
  render(
    <PhotoCameraView ref={ref} isActive isTorchOn={false} onError={onError} />,
  );
  expect(await ref.current.takePhoto()).toBe('/tmp/photo.jpeg');
});
