import { MAX_BACKUP_BYTES } from '../../../domain/limits';
import { formatNumber } from '../../../i18n/numbers';
import type { DamagedRecord } from '../../../store/damageReport';

export const BACKUP_SIZE_LIMIT_TEXT = `${MAX_BACKUP_BYTES / 1024 ** 2} MB`;

const MAX_SUMMARY_TITLE_COUNT = 3;

/** `title` is used when the record's name is unknown. */
type KindText = { title: string; caption: string };

const KIND_TEXTS: Record<string, KindText> = {
  household: {
    title: 'Household settings',
    caption: 'Check your savings, stored water and location names.',
  },
  items: {
    title: 'A food or supply',
    caption: 'Add it again, with the stock on your shelf.',
  },
  emergencyItems: {
    title: 'An emergency entry',
    caption: 'Add it again on the Emergency tab.',
  },
  openList: {
    title: 'An open shopping list',
    caption: 'Make a new one on the Shopping tab.',
  },
  receipts: {
    title: 'A scanned receipt',
    caption: 'Your lists and stock are unchanged.',
  },
  receiptCorrections: {
    title: 'Remembered receipt matches',
    caption: 'Putby learns them again as you scan.',
  },
  confirmUndo: {
    title: 'Undo for a shop',
    caption: 'What you bought is still counted.',
  },
  closeUndo: {
    title: 'Undo for a closed week',
    caption: 'The week stays closed.',
  },
  confirmedLists: {
    title: 'A past shop',
    caption: 'It’s missing from History. Your stock is unchanged.',
  },
  weekCloses: {
    title: 'A closed week',
    caption: 'It’s missing from History. Your stock is unchanged.',
  },
  preferences: {
    title: 'Reminder and list order',
    caption: 'Set your reminder again in Settings.',
  },
};

const OTHER_KIND_TEXT: KindText = {
  title: 'Another record',
  caption: 'Your stock is unchanged.',
};

export type DamageRow = KindText & { key: string; count: number };

/** Returns one row for each name, and one for the unnamed records of each kind. */
export function createDamageRows(
  records: readonly DamagedRecord[],
): DamageRow[] {
  const rowsByKey = new Map<string, DamageRow>();
  for (const { kind, name } of records) {
    const { title, caption } = KIND_TEXTS[kind] ?? OTHER_KIND_TEXT;
    const key = `${kind}/${name ?? ''}`;
    const count = (rowsByKey.get(key)?.count ?? 0) + 1;
    rowsByKey.set(key, { key, title: name ?? title, caption, count });
  }
  return [...rowsByKey.values()];
}

/** Returns a short list of titles, such as "Rice · A past shop ×2". */
export function summarizeDamage(records: readonly DamagedRecord[]): string {
  const titles = createDamageRows(records).map(({ title, count }) =>
    count > 1 ? `${title} ×${formatNumber(count)}` : title,
  );
  const listedTitles = titles.slice(0, MAX_SUMMARY_TITLE_COUNT).join(' · ');
  const remainingCount = titles.length - MAX_SUMMARY_TITLE_COUNT;
  return remainingCount > 0
    ? `${listedTitles} and ${formatNumber(remainingCount)} more`
    : listedTitles;
}
