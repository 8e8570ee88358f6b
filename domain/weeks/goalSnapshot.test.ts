import { findGoalChange, getComparablePoints } from './goalSnapshot';

const GOAL = { targetMonths: 6, peopleCount: 4, quantity: 200 };

test.each([
  [{ targetMonths: 3, quantity: 100 }, 'target'],
  [{ peopleCount: 5 }, 'household'],
  [{ quantity: 180 }, 'items'],
  [{ quantity: 201 }, null],
])('a goal with %j has the change %p', (changes, expected) => {
  expect(findGoalChange(GOAL, { ...GOAL, ...changes })).toBe(expected);
});

test.each([
  ['another goal', { ...GOAL, targetMonths: 3 }],
  ['an unknown goal', null],
])('points up to one with %s are not comparable', (_, otherGoal) => {
  const points = [GOAL, otherGoal, GOAL, GOAL].map((goal, id) => ({
    goal,
    id,
  }));
  expect(getComparablePoints(points).map(point => point.id)).toEqual([2, 3]);
});
