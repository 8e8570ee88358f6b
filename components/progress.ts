/** Limits `progress` to the range 0 to 1. NaN becomes 0. */
export function clampProgress(progress: number): number {
  return progress > 0 ? Math.min(progress, 1) : 0;
}

export function getProgressAccessibilityProps(label: string, progress: number) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  } as const;
}
