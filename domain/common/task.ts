/** A long calculation that yields wherever it can be paused. */
export type Task<Result> = Generator<void, Result, void>;

export function runToCompletion<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
