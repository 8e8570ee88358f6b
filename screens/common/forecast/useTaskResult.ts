import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { SlicedTask } from './SlicedTask';

/** Runs `task` while the screen is focused. While it is pending, `result` is that of the previous task. */
export function useTaskResult<Result>(task: SlicedTask<Result> | null) {
  // The React Compiler would cache `task.getResult()`, which changes while `task` does not.
  'use no memo';

  // The state is the task, because setting a result equal to the previous one would not render.
  const [completedTask, setCompletedTask] = useState(
    task?.getResult() === undefined ? null : task,
  );
  useFocusEffect(
    useCallback(() => task?.run(() => setCompletedTask(task)), [task]),
  );

  const result = task?.getResult();
  const isPending = task !== null && result === undefined;
  return { result: isPending ? completedTask?.getResult() : result, isPending };
}
