import { SlicedTask } from './SlicedTask';

jest.useFakeTimers();

/** Each of the 10 steps moves the clock by 5 ms, so a slice holds two. */
function createSlowTask() {
  const onStep = jest.fn(() => jest.setSystemTime(Date.now() + 5));
  function* runSteps() {
    for (let stepIndex = 0; stepIndex < 10; stepIndex++) yield onStep();
    return 'result';
  }
  return { task: new SlicedTask(runSteps()), onStep, onComplete: jest.fn() };
}

test('no step runs before the caller returns to the event loop', () => {
  const { task, onStep, onComplete } = createSlowTask();
  task.run(onComplete);
  expect(onStep).not.toHaveBeenCalled();
  jest.clearAllTimers();
});

test('a paused task stops after its slice and reports nothing', () => {
  const { task, onStep, onComplete } = createSlowTask();
  const pause = task.run(onComplete);
  jest.runOnlyPendingTimers();
  pause();
  jest.runAllTimers();
  expect(onStep).toHaveBeenCalledTimes(2);
  expect(onComplete).not.toHaveBeenCalled();
});

test('a resumed task repeats no step', () => {
  const { task, onStep, onComplete } = createSlowTask();
  const pause = task.run(onComplete);
  jest.runOnlyPendingTimers();
  pause();
  task.run(onComplete);
  jest.runAllTimers();
  expect(onStep).toHaveBeenCalledTimes(10);
  expect(task.getResult()).toBe('result');
});

test('two callers receive the one result', () => {
  const { task, onComplete } = createSlowTask();
  task.run(onComplete);
  task.run(onComplete);
  jest.runAllTimers();
  expect(onComplete.mock.calls).toEqual([['result'], ['result']]);
});
