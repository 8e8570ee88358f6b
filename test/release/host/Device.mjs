import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import { AsyncStorageStub } from '../stubs/asyncStorage.mjs';
import { BillingStub } from '../stubs/billing.mjs';
import { BootSplashStub } from '../stubs/bootSplash.mjs';
import { DateTimePickerStub } from '../stubs/dateTimePicker.mjs';
import { DocumentPickerStub } from '../stubs/documentPicker.mjs';
import { FileSystemStub } from '../stubs/fileSystem.mjs';
import { gestureHandlerStub } from '../stubs/gestureHandler.mjs';
import { ImagePickerStub } from '../stubs/imagePicker.mjs';
import { keyboardControllerStub } from '../stubs/keyboardController.mjs';
import { localizeStub } from '../stubs/localize.mjs';
import { nativeAnimatedStub } from '../stubs/nativeAnimated.mjs';
import { NetworkingStub } from '../stubs/networking.mjs';
import { NotifeeStub } from '../stubs/notifee.mjs';
import { ReactNativeStub } from '../stubs/reactNative.mjs';
import { reanimatedStub } from '../stubs/reanimated.mjs';
import { safeAreaContextStub } from '../stubs/safeAreaContext.mjs';
import { screensStub } from '../stubs/screens.mjs';
import { ShareStub } from '../stubs/share.mjs';
import { textRecognitionStub } from '../stubs/textRecognition.mjs';
import { VisionCameraStub } from '../stubs/visionCamera.mjs';
import { workletsStub } from '../stubs/worklets.mjs';
import { formatProblems } from './bundle.mjs';
import { Runtime } from './Runtime.mjs';
import { VirtualClock } from './VirtualClock.mjs';

/** Longer than every transition and debounce, and shorter than a toast. */
const SETTLE_MS = 1000;

const STATELESS_STUBS = [
  gestureHandlerStub,
  keyboardControllerStub,
  localizeStub,
  nativeAnimatedStub,
  reanimatedStub,
  safeAreaContextStub,
  screensStub,
  textRecognitionStub,
  workletsStub,
];

const getDefaultBundlePath = platform =>
  fileURLToPath(
    new URL(`../../../build/bundles/${platform}.js`, import.meta.url),
  );

/** A phone: its settings and the state of its native services, all of which outlive the app's process. */
export class Device {
  /** Logged warnings and errors, uncaught errors and calls without a stub. */
  problems = [];
  /** The app's current process. */
  runtime = null;
  clock = new VirtualClock();
  #allowedWarningPatterns = [];

  billing = new BillingStub(this);
  camera = new VisionCameraStub(this);
  datePicker = new DateTimePickerStub(this);
  documentPicker = new DocumentPickerStub(this);
  fileSystem = new FileSystemStub();
  imagePicker = new ImagePickerStub(this);
  network = new NetworkingStub(this);
  notifications = new NotifeeStub(this);
  share = new ShareStub(this);
  splash = new BootSplashStub();
  storage = new AsyncStorageStub(this);
  system = new ReactNativeStub(this);

  /** A change of `locale` or `currencyCode` applies from the next launch. */
  constructor({
    platform,
    bundlePath = getDefaultBundlePath(platform),
    locale = 'en-US',
    currencyCode = 'USD',
    timeZone = 'America/Los_Angeles',
    time = '2027-01-11T12:00',
  }) {
    Object.assign(this, { platform, bundlePath, locale, currencyCode });
    this.setTimeZone(timeZone);
    this.clock.setTime(time);
  }

  get isIos() {
    return this.platform === 'ios';
  }

  /** Node has one time zone per process, so devices must not run concurrently. */
  setTimeZone(timeZone) {
    this.timeZone = timeZone;
    process.env.TZ = timeZone;
  }

  /** Kills the app's process, if any, and starts a new one. */
  startProcess() {
    this.runtime?.terminate();
    this.runtime = new Runtime(this);
    const statefulStubs = Object.values(this).filter(value => value?.install);
    this.runtime.start([...STATELESS_STUBS, ...statefulStubs]);
  }

  /** For a journey that injects a fault which the app logs by design. */
  allowWarning(pattern) {
    this.#allowedWarningPatterns.push(pattern);
  }

  /** Runs the app for `durationMs` of virtual time, and throws if it reported a problem. */
  async settle(durationMs = SETTLE_MS) {
    await this.clock.advance(durationMs);
    const problems = [...new Set(this.problems.splice(0))].filter(
      problem =>
        !this.#allowedWarningPatterns.some(pattern => pattern.test(problem)),
    );
    if (problems.length === 0) return;
    assert.fail(formatProblems(problems, this.bundlePath));
  }
}
