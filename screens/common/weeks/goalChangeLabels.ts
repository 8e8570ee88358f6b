import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { GoalChange } from '../../../domain/weeks/goalSnapshot';

const GOAL_CHANGE_LABELS: Record<GoalChange, MessageDescriptor> = {
  target: msg`Goal changed`,
  household: msg`Household changed`,
  items: msg`Foods changed`,
};

export function formatGoalChange(change: GoalChange): string {
  return t(GOAL_CHANGE_LABELS[change]);
}
