const FRAME_MS = 16;
const WARNING_LOG_LEVEL = 2;

/** Hermes lacks these, and eslint checks only the app's own source. */
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

function installTimers({ global, device: { clock }, runTask }) {
  const createScheduler =
    options =>
    (callback, delayMs, ...values) =>
      clock.addTimer(
        () => runTask(() => callback(...values)),
        delayMs,
        options,
      );
  const removeTimer = id => clock.removeTimer(id);
  const setTimeout = createScheduler();

  Object.assign(global, {
    setTimeout,
    setInterval: createScheduler({ isRepeating: true }),
    requestAnimationFrame: callback =>
      setTimeout(() => callback(clock.uptimeMs), FRAME_MS),
    clearTimeout: removeTimer,
    clearInterval: removeTimer,
    cancelAnimationFrame: removeTimer,
    nativePerformanceNow: () => clock.uptimeMs,
  });
}

function installDate({ global, device: { clock } }) {
  global.Date = class Date extends global.Date {
    constructor(...values) {
      super(...(values.length > 0 ? values : [clock.getTime()]));
    }

    static now() {
      return clock.getTime();
    }
  };
}

/** Node fixes its default locale at startup, so each locale-sensitive API receives the device's. */
function installDefaultLocale({ global, device: { locale } }) {
  const applyDefault = ([locales, options]) => [locales ?? locale, options];
  for (const name of ['Collator', 'DateTimeFormat', 'NumberFormat']) {
    global.Intl[name] = new Proxy(global.Intl[name], {
      construct: (Target, values) => new Target(...applyDefault(values)),
      apply: (Target, _, values) => new Target(...applyDefault(values)),
    });
  }
  for (const [{ prototype }, name] of [
    [global.Number, 'toLocaleString'],
    [global.Date, 'toLocaleString'],
    [global.Date, 'toLocaleDateString'],
    [global.Date, 'toLocaleTimeString'],
  ]) {
    prototype[name] = new Proxy(prototype[name], {
      apply: (method, target, values) =>
        method.apply(target, applyDefault(values)),
    });
  }
}

/** Installs what Hermes and the bridgeless React Native instance define before a bundle runs. */
export function installEngineGlobals(runtime) {
  const { global } = runtime;
  installTimers(runtime);
  installDefaultLocale(runtime);
  installDate(runtime);

  MISSING_INTL_MEMBERS.forEach(name => delete global.Intl[name]);
  delete global.Intl.DateTimeFormat.prototype.formatRange;
  delete global.Intl.NumberFormat.prototype.formatRange;
  if (runtime.device.platform === 'ios') {
    delete global.Intl.NumberFormat.prototype.formatToParts;
  }
  delete global.Array.prototype.toSorted;

  Object.assign(global, {
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeLoggingHook(message, level) {
      if (level >= WARNING_LOG_LEVEL) runtime.reportProblem(message);
    },
  });
}
