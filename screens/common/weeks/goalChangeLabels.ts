import type { GoalChange } from '../../../domain/weeks/goalSnapshot';

export const GOAL_CHANGE_LABELS: Record<GoalChange, string> = {
  target: 'Goal changed',
  household: 'Household changed',
  items: 'Foods changed',
};
