import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { SlicedTask } from './SlicedTask';

/** Runs `task` while the screen is focused. While it is pending, `result` is that of the previous task. */
export function useTaskResult<Result>(task: SlicedTask<Result> | null) {
  const [previousResult, setPreviousResult] = useState(task?.getResult());
  useFocusEffect(useCallback(() => task?.run(setPreviousResult), [task]));

  const result = task?.getResult();
  const isPending = task !== null && result === undefined;
  return { result: isPending ? previousResult : result, isPending };
}
