import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATION_MS } from '../theme/motion';

/** Returns a value that runs from 0 to 1 on mount. Reanimated skips to 1 under Reduce Motion. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: DURATION_MS.entrance,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);
  return progress;
}
