import { types } from 'node:util';
import vm from 'node:vm';
import { compileBundle } from './bundle.mjs';
import { installEngineGlobals } from './engineGlobals.mjs';
import { Fabric } from './Fabric.mjs';
import { NativeError } from './NativeError.mjs';

const APP_NAME = 'Putby';
const ROOT_TAG = 1;

/** One process of the app: a release bundle in a bare JavaScript context, over the device's stubs. */
export class Runtime {
  global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  #modules = new Map();
  #isTerminated = false;

  constructor(device) {
    this.device = device;
    this.fabric = new Fabric(this);
  }

  /** `stubs` are objects with an `install(runtime)` method. */
  start(stubs) {
    installEngineGlobals(this);
    [this.fabric, ...stubs].forEach(stub => stub.install(this));
    this.global.nativeModuleProxy = new Proxy(
      {},
      { get: (_, name) => this.#getModule(name) },
    );

    const script = compileBundle(this.device.bundlePath);
    this.runTask(() => {
      // displayErrors would prefix a stack with the whole minified line.
      script.runInContext(this.global, { displayErrors: false });
      this.global.RN$AppRegistry.runApplication(APP_NAME, {
        rootTag: ROOT_TAG,
        initialProps: {},
        fabric: true,
      });
    });
  }

  terminate() {
    this.#isTerminated = true;
    this.device.clock.removeAllTimers();
  }

  /** Registers a native module. Null declares an optional module as absent. */
  registerModule(name, members) {
    this.#modules.set(name, members && this.createHostObject(name, members));
  }

  /**
   * Exposes `members` to the bundle. An async method settles in a later
   * macrotask, and a call of a method that `members` lacks fails the test.
   */
  createHostObject(objectName, members) {
    const bindMethod =
      method =>
      (...values) => {
        const result = method(...values);
        return types.isPromise(result) ? this.#bridgePromise(result) : result;
      };
    const getMember = (_, name) => {
      if (name in members) {
        const member = members[name];
        return typeof member === 'function' ? bindMethod(member) : member;
      }
      if (name === 'then' || typeof name === 'symbol') return undefined;
      return () => this.reportProblem(`${objectName}.${name} has no stub.`);
    };
    return new Proxy(members, { get: getMember });
  }

  /** Calls into the bundle, and reports an uncaught error. */
  runTask = callback => {
    try {
      callback();
    } catch (error) {
      this.reportProblem(error?.stack ?? String(error));
    }
  };

  scheduleTask(callback, delayMs = 0) {
    if (this.#isTerminated) return;
    this.device.clock.addTimer(() => this.runTask(callback), delayMs);
  }

  emitDeviceEvent(name, payload) {
    this.scheduleTask(() =>
      this.global.__rctDeviceEventEmitter.emit(name, payload),
    );
  }

  reportProblem(message) {
    this.device.problems.push(message);
  }

  #getModule(name) {
    if (!this.#modules.has(name)) {
      this.reportProblem(
        `Native module ${String(name)} has no stub in test/release/stubs.`,
      );
    }
    return this.#modules.get(name) ?? null;
  }

  #bridgePromise(promise) {
    return new this.global.Promise((resolve, reject) => {
      promise.then(
        result => this.scheduleTask(() => resolve(result)),
        error => {
          if (!(error instanceof NativeError)) this.reportProblem(error.stack);
          const { message, code, userInfo } = error;
          const bundleError = new this.global.Error(message);
          Object.assign(bundleError, { code, userInfo });
          this.scheduleTask(() => reject(bundleError));
        },
      );
    });
  }
}
