/** Runs asynchronous tasks one at a time, in the order added. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A rejection reaches the caller of that task only; later tasks still run. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
