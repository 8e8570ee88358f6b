import { useEffect, useState } from 'react';

type Outcome<Value> = {
  value?: Value;
  /** The `load` function that this outcome belongs to. */
  finishedLoad?: () => Promise<Value>;
  hasFailed?: boolean;
};

/** Calls `load` whenever it changes. `value` is the latest result, also while loading and after a failure. */
export function useLoadedValue<Value>(load: () => Promise<Value>) {
  const [outcome, setOutcome] = useState<Outcome<Value>>({});
  const isLoading = outcome.finishedLoad !== load;

  useEffect(() => {
    if (!isLoading) return;
    let isCancelled = false;
    const settle = (result: Outcome<Value>) => {
      if (isCancelled) return;
      setOutcome(({ value }) => ({ value, ...result, finishedLoad: load }));
    };
    load().then(
      value => settle({ value }),
      () => settle({ hasFailed: true }),
    );
    return () => {
      isCancelled = true;
    };
  }, [isLoading, load]);

  return {
    value: outcome.value,
    isLoading,
    hasFailed: !isLoading && !!outcome.hasFailed,
    retry: () => setOutcome(({ value }) => ({ value })),
  };
}
