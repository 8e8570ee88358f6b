import { useReducedMotion } from 'react-native-reanimated';

export const DURATION_MS = { control: 160, entrance: 240, progress: 500 };

/** Returns the Reanimated CSS transition style for `property`; it is instant under Reduce Motion. */
export function useTransitionStyle(
  property: 'width' | 'transform',
  durationMs: number,
) {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: property,
    transitionDuration: isMotionReduced ? 0 : durationMs,
    transitionTimingFunction: 'ease-out',
  } as const;
}
