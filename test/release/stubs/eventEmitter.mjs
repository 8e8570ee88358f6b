/** The methods that `NativeEventEmitter` requires of a module. */
export const EVENT_EMITTER_METHODS = {
  addListener() {},
  removeListeners() {},
};

/** Adds `listener` to the Set `listeners`, and returns its subscription. */
export function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
