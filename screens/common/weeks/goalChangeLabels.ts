import { t } from '@lingui/core/macro';
import type { GoalChange } from '../../../domain/weeks/goalSnapshot';

/** Getters, so that each label follows the active locale. */
export const GOAL_CHANGE_LABELS: Record<GoalChange, string> = {
  get target() {
    return t`Goal changed`;
  },
  get household() {
    return t`Household changed`;
  },
  get items() {
    return t`Foods changed`;
  },
};

export function formatGoalChange(change: GoalChange): string {
  return GOAL_CHANGE_LABELS[change];
}
