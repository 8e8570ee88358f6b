/** Delivers taps to subscribers, and holds a tap that has no subscriber until one is added. */
export function createTapEmitter() {
  const listeners = new Set<() => void>();
  let hasPendingTap = false;

  function emitTap() {
    hasPendingTap = listeners.size === 0;
    listeners.forEach(listener => listener());
  }

  function subscribeToTaps(listener: () => void) {
    listeners.add(listener);
    if (hasPendingTap) emitTap();
    return () => {
      listeners.delete(listener);
    };
  }

  return { emitTap, subscribeToTaps };
}
