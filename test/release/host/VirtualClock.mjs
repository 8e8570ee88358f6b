import { setImmediate as flushMicrotasks } from 'node:timers/promises';

const MAX_TASK_COUNT = 100_000;

/** A wall clock and a timer queue that move only when a test advances them. */
export class VirtualClock {
  /** Monotonic time. Timers follow it, so `setTime` does not fire them. */
  uptimeMs = 0;
  #bootTimeMs = 0;
  #timers = new Map();
  #nextTimerId = 1;

  getTime() {
    return this.#bootTimeMs + this.uptimeMs;
  }

  /** `time` is any argument of `Date`. An ISO date-time without an offset is in the device's time zone. */
  setTime(time) {
    this.#bootTimeMs = new Date(time).getTime() - this.uptimeMs;
  }

  addTimer(callback, delayMs, { isRepeating = false } = {}) {
    const id = this.#nextTimerId++;
    const intervalMs = Math.max(Number(delayMs) || 0, 0);
    const dueMs = this.uptimeMs + intervalMs;
    this.#timers.set(id, { id, callback, dueMs, intervalMs, isRepeating });
    return id;
  }

  removeTimer(id) {
    this.#timers.delete(id);
  }

  removeAllTimers() {
    this.#timers.clear();
  }

  /** Runs each timer that is due within `durationMs` as its own macrotask. */
  async advance(durationMs) {
    const endMs = this.uptimeMs + durationMs;
    for (let taskCount = 0; taskCount < MAX_TASK_COUNT; taskCount++) {
      await flushMicrotasks();
      const timer = this.#findNextTimer(endMs);
      this.uptimeMs = timer?.dueMs ?? endMs;
      if (!timer) return;
      if (timer.isRepeating) timer.dueMs += timer.intervalMs;
      else this.removeTimer(timer.id);
      timer.callback();
    }
    throw new Error(`${MAX_TASK_COUNT} timers ran within ${durationMs} ms.`);
  }

  #findNextTimer(endMs) {
    let nextTimer;
    for (const timer of this.#timers.values()) {
      if (timer.dueMs > endMs) continue;
      if (!nextTimer || timer.dueMs < nextTimer.dueMs) nextTimer = timer;
    }
    return nextTimer;
  }
}
