import { groupByWeek, type HistoryWeek } from '../../domain/weeks/history';
import type { ShoppingList } from '../../domain/shopping/shoppingLine';
import type { WeekClose } from '../../domain/weeks/weekClose';

const ENTRIES_PER_READ = 6;

type WeekEntry = { weekIndex: number };

/** A stored log, ordered by week. `read` resolves the entries in `[startIndex, endIndex)`. */
type LogSource<Entry> = {
  count: number;
  read(startIndex: number, endIndex: number): Promise<Entry[]>;
};

export type HistorySource = {
  lists: LogSource<ShoppingList>;
  closes: LogSource<WeekClose>;
};

type HistoryPage = { weeks: HistoryWeek[]; hasEarlierWeeks: boolean };

/** The newest entries of a log, extended backwards on demand. */
class BackwardLogReader<Entry extends WeekEntry> {
  entries: Entry[] = [];
  private startIndex: number;
  private readonly source: LogSource<Entry>;

  constructor(source: LogSource<Entry>) {
    this.source = source;
    this.startIndex = source.count;
  }

  /** Returns the latest week that may have unread entries, or -1 when all are read. */
  getIncompleteWeekIndex(): number {
    if (this.startIndex === 0) return -1;
    return this.entries[0]?.weekIndex ?? Infinity;
  }

  async extend(): Promise<void> {
    const { entries, startIndex: endIndex } = this;
    const startIndex = Math.max(0, endIndex - ENTRIES_PER_READ);
    const earlierEntries = await this.source.read(startIndex, endIndex);
    this.entries = [...earlierEntries, ...entries];
    this.startIndex = startIndex;
  }
}

/** Returns a function that resolves at least `minWeekCount` of the newest weeks, reading each entry once. */
export function createHistoryPager(source: HistorySource) {
  const lists = new BackwardLogReader(source.lists);
  const closes = new BackwardLogReader(source.closes);

  return async (minWeekCount: number): Promise<HistoryPage> => {
    for (;;) {
      const newerReader =
        lists.getIncompleteWeekIndex() > closes.getIncompleteWeekIndex()
          ? lists
          : closes;
      const incompleteWeekIndex = newerReader.getIncompleteWeekIndex();
      const weeks = groupByWeek(lists.entries, closes.entries).filter(
        week => week.weekIndex > incompleteWeekIndex,
      );
      const hasEarlierWeeks = incompleteWeekIndex >= 0;
      if (!hasEarlierWeeks || weeks.length >= minWeekCount) {
        return { weeks, hasEarlierWeeks };
      }
      await newerReader.extend();
    }
  };
}

async function readWeekEntries<Entry extends WeekEntry>(
  { count, read }: LogSource<Entry>,
  weekIndex: number,
): Promise<Entry[]> {
  const readEntry = async (index: number) => (await read(index, index + 1))[0];

  // Binary search for the first entry of the week.
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    const entry = await readEntry(middle);
    if (entry && entry.weekIndex < weekIndex) low = middle + 1;
    else high = middle;
  }

  const entries: Entry[] = [];
  for (let index = low; index < count; index++) {
    const entry = await readEntry(index);
    if (entry?.weekIndex !== weekIndex) break;
    entries.push(entry);
  }
  return entries;
}

export async function readHistoryWeek(
  source: HistorySource,
  weekIndex: number,
): Promise<HistoryWeek> {
  return {
    weekIndex,
    lists: await readWeekEntries(source.lists, weekIndex),
    closes: await readWeekEntries(source.closes, weekIndex),
  };
}
