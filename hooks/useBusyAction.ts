import { useRef, useState } from 'react';

/** Wraps an asynchronous press handler. A press while it runs is ignored, so a double tap acts once. */
export function useBusyAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
) {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  function runAction(...args: Arguments): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    void action(...args).finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return [runAction, isBusy] as const;
}
