/** An append-only history of which only the newest entries are in memory. */
export type Log<Entry> = {
  readonly count: number;
  /** The last entries, oldest first. */
  readonly recent: readonly Entry[];
};

/** Every appended entry stays in `recent` until the next append, so that it can be saved. */
export function appendToLog<Entry>(
  log: Log<Entry>,
  entries: readonly Entry[],
  keptEntryCount: number,
): Log<Entry> {
  return {
    count: log.count + entries.length,
    recent: [...log.recent.slice(-keptEntryCount), ...entries],
  };
}

export function getLatestEntry<Entry>(log: Log<Entry>): Entry | null {
  return log.recent.at(-1) ?? null;
}

export function replaceLatestEntry<Entry>(
  log: Log<Entry>,
  entry: Entry,
): Log<Entry> {
  return { count: log.count, recent: [...log.recent.slice(0, -1), entry] };
}

/** Returns the index in the whole history of `recent[0]`. */
export function getFirstRecentIndex(log: Log<unknown>): number {
  return log.count - log.recent.length;
}
