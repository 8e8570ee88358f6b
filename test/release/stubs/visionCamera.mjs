import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addListener } from './eventEmitter.mjs';
import { createNoOps } from './createNoOps.mjs';
import { TEMPORARY_DIRECTORY } from './fileSystem.mjs';

const NITRO_VERSION = '0.37.2';

const createCameraDevice = (id, ...lensTypes) => ({
  id,
  position: 'back',
  hasTorch: true,
  physicalDevices: lensTypes.map(type => ({ type })),
  zoomLensSwitchFactors: [2, 6].slice(0, lensTypes.length - 1),
});

/** The back cameras of a phone with three lenses. The first is the system's default. */
const CAMERA_DEVICES = [
  createCameraDevice('wide', 'wide-angle'),
  createCameraDevice('triple', 'ultra-wide-angle', 'wide-angle', 'telephoto'),
];

const addUnusedListener = () => ({ remove() {} });

/** react-native-vision-camera and its barcode scanner, with the Nitro Modules proxy that creates them. */
export class VisionCameraStub {
  permissionStatus = 'not-determined';
  /** The user's answer to the permission prompt. */
  isPermissionGranted = true;
  /** The printed rows that the next photo shows. */
  printedRows = [];
  /** The running session's `{ input, outputs }`, or null. */
  activeConnection = null;
  #device;

  constructor(device) {
    this.#device = device;
  }

  /** Shows a barcode to the camera. Scanners report it on every frame, so it arrives several times. */
  async scanBarcode(code, format = 'ean-13') {
    const scanner = this.activeConnection?.outputs.find(
      ({ output }) => 'reportBarcode' in output,
    );
    assert.ok(scanner, 'No running camera session has a barcode output.');
    for (const delayMs of [0, 0, 33]) {
      this.#device.runtime.scheduleTask(
        () => scanner.output.reportBarcode(code, format),
        delayMs,
      );
    }
    await this.#device.settle();
  }

  install(runtime) {
    this.activeConnection = null;
    const factories = {
      CameraFactory: this.#createCameraFactory(),
      BarcodeScannerFactory: this.#createBarcodeScannerFactory(),
    };
    const proxy = runtime.createHostObject('NitroModulesProxy', {
      version: NITRO_VERSION,
      createHybridObject: name =>
        runtime.createHostObject(name, factories[name] ?? {}),
      isHybridObject: () => false,
      box: value => ({ unbox: () => value }),
    });
    runtime.registerModule('NitroModules', {
      install() {
        runtime.global.NitroModulesProxy = proxy;
      },
    });
  }

  #createObject(name, members = {}) {
    return this.#device.runtime.createHostObject(name, members);
  }

  #createCameraFactory() {
    const getPermissionStatus = () => this.permissionStatus;
    return {
      get cameraPermissionStatus() {
        return getPermissionStatus();
      },
      requestCameraPermission: async () => this.#requestPermission(),
      createDeviceFactory: async () =>
        this.#createObject('CameraDeviceFactory', {
          cameraDevices: CAMERA_DEVICES,
          getDefaultCamera: () => CAMERA_DEVICES[0],
          addOnCameraDevicesChangedListener: addUnusedListener,
        }),
      createCameraSession: async () => this.#createSession(),
      createOrientationManager: () =>
        this.#createObject('OrientationManager', {
          currentOrientation: 'up',
          ...createNoOps('startOrientationUpdates', 'stopOrientationUpdates'),
        }),
      createPreviewOutput: () => ({}),
      createTapToFocusGestureController: () => ({}),
      createPhotoOutput: () =>
        this.#createObject('CameraPhotoOutput', {
          capturePhotoToFile: async () => this.#capturePhoto(),
        }),
      ...(this.#device.isIos && {
        createObjectOutput: options => this.#createObjectOutput(options),
      }),
    };
  }

  /** Android still reports `not-determined` after a first refusal. */
  #requestPermission() {
    if (this.isPermissionGranted) this.permissionStatus = 'authorized';
    else if (this.#device.isIos) this.permissionStatus = 'denied';
    return this.isPermissionGranted;
  }

  #createSession() {
    const { runtime } = this.#device;
    const startListeners = new Set();
    const stopListeners = new Set();
    const notifyListeners = listeners =>
      listeners.forEach(listener => runtime.scheduleTask(listener));
    const controller = this.#createObject('CameraController', {
      setTorchMode: async () => {},
      setZoom: async () => {},
      dispose() {},
    });
    let connection;
    let isRunning = false;

    return this.#createObject('CameraSession', {
      configure: async connections => {
        [connection] = connections;
        if (isRunning) this.activeConnection = connection ?? null;
        return connections.map(() => controller);
      },
      start: async () => {
        assert.equal(this.permissionStatus, 'authorized');
        isRunning = true;
        this.activeConnection = connection;
        notifyListeners(startListeners);
      },
      stop: async () => {
        if (!isRunning) return;
        isRunning = false;
        this.activeConnection = null;
        notifyListeners(stopListeners);
      },
      addOnStartedListener: listener => addListener(startListeners, listener),
      addOnStoppedListener: listener => addListener(stopListeners, listener),
      addOnErrorListener: addUnusedListener,
      dispose() {},
    });
  }

  #capturePhoto() {
    assert.ok(this.activeConnection, 'No camera session is running.');
    const filePath = `${TEMPORARY_DIRECTORY}/${randomUUID()}.jpg`;
    this.#device.fileSystem.writeFile(filePath, this.printedRows.join('\n'));
    return { filePath };
  }

  /** AVFoundation reports UPC-A as EAN-13 with a leading zero. */
  #createObjectOutput({ enabledObjectTypes }) {
    let onObjectsScanned;
    return this.#createObject('CameraObjectOutput', {
      setOnObjectsScannedCallback(callback) {
        onObjectsScanned = callback;
      },
      reportBarcode(code, format) {
        const object =
          format === 'upc-a'
            ? { type: 'ean-13', value: `0${code}` }
            : { type: format, value: code };
        if (enabledObjectTypes.includes(object.type)) {
          onObjectsScanned?.([object]);
        }
      },
    });
  }

  #createBarcodeScannerFactory() {
    return {
      createBarcodeScannerOutput: ({ barcodeFormats, onBarcodeScanned }) => ({
        /** ML Kit names QR differently, and prefixes GS1-128 with its symbology identifier. */
        reportBarcode(code, codeFormat) {
          const format = codeFormat === 'qr' ? 'qr-code' : codeFormat;
          const rawValue = format === 'code-128' ? `]C1${code}` : code;
          const isEnabled = barcodeFormats.includes(format);
          onBarcodeScanned(isEnabled ? [{ format, rawValue }] : []);
        },
      }),
    };
  }
}
