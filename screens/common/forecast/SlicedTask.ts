import type { Task } from '../../../domain/common/task';

/** Half a frame, which leaves the rest for taps and rendering. */
const SLICE_DURATION_MS = 8;

/** One frame, in which the change that started the task is painted. */
const START_DELAY_MS = 16;

/** Runs a `Task` in time slices, with a turn of the event loop before each. */
export class SlicedTask<Result> {
  private readonly task: Task<Result>;
  private completion: IteratorReturnResult<Result> | undefined;

  constructor(task: Task<Result>) {
    this.task = task;
  }

  /** Returns undefined until the task has completed. */
  getResult(): Result | undefined {
    return this.completion?.value;
  }

  /** Starts or resumes the task. The returned function pauses it and cancels `onComplete`. */
  run(onComplete: (result: Result) => void): () => void {
    const runSlice = () => {
      const deadline = Date.now() + SLICE_DURATION_MS;
      while (!this.completion && Date.now() < deadline) {
        const step = this.task.next();
        if (step.done) this.completion = step;
      }
      if (this.completion) onComplete(this.completion.value);
      else timer = setTimeout(runSlice, 0);
    };
    let timer = setTimeout(runSlice, START_DELAY_MS);
    return () => clearTimeout(timer);
  }
}
