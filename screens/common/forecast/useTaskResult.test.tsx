import { act, renderHook } from '@testing-library/react-native';
import { SlicedTask } from './SlicedTask';
import { useTaskResult } from './useTaskResult';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect =>
    jest.requireActual('react').useEffect(effect, [effect]),
}));

function* calculateBudget(budget) {
  yield;
  return budget;
}

const createTask = budget => new SlicedTask(calculateBudget(budget));
const completeTask = () => act(() => jest.advanceTimersByTime(100));

function renderSecondTask(firstBudget, secondBudget) {
  const hook = renderHook(useTaskResult, {
    initialProps: createTask(firstBudget),
  });
  completeTask();
  hook.rerender(createTask(secondBudget));
  return hook.result;
}

test('a pending task keeps the previous result', () => {
  expect(renderSecondTask(33, 40).current).toEqual({
    result: 33,
    isPending: true,
  });
});

test('a task whose result equals the previous one stops being pending', () => {
  const result = renderSecondTask(33, 33);
  completeTask();
  expect(result.current).toEqual({ result: 33, isPending: false });
});
