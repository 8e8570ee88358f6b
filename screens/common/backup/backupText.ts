import { plural, t } from '@lingui/core/macro';
import { MAX_BACKUP_BYTES } from '../../../domain/limits';
import { joinCaptions } from '../../../i18n/lists';
import { formatNumber } from '../../../i18n/numbers';
import type { DamagedRecord } from '../../../store/damageReport';

export const MAX_BACKUP_MEGABYTES = MAX_BACKUP_BYTES / 1024 ** 2;

const MAX_SUMMARY_TITLE_COUNT = 3;

/** `title` is used when the record's name is unknown. */
type KindText = { title: string; caption: string };

const getKindTexts = (): Record<string, KindText> => ({
  household: {
    title: t`Household settings`,
    caption: t`Check your savings, stored water and location names.`,
  },
  items: {
    title: t`A food or supply`,
    caption: t`Add it again, with the stock on your shelf.`,
  },
  emergencyItems: {
    title: t`An emergency entry`,
    caption: t`Add it again on the Emergency tab.`,
  },
  openList: {
    title: t`An open shopping list`,
    caption: t`Make a new one on the Shopping tab.`,
  },
  receipts: {
    title: t`A scanned receipt`,
    caption: t`Your lists and stock are unchanged.`,
  },
  receiptCorrections: {
    title: t`Remembered receipt matches`,
    caption: t`Putby learns them again as you scan.`,
  },
  confirmUndo: {
    title: t`Undo for a shopping trip`,
    caption: t`What you bought is still counted.`,
  },
  closeUndo: {
    title: t`Undo for a closed week`,
    caption: t`The week stays closed.`,
  },
  importUndo: {
    title: t`Undo for a spreadsheet import`,
    caption: t`What you imported stays.`,
  },
  confirmedLists: {
    title: t`A past shopping trip`,
    caption: t`It’s missing from History. Your stock is unchanged.`,
  },
  weekCloses: {
    title: t`A closed week`,
    caption: t`It’s missing from History. Your stock is unchanged.`,
  },
  preferences: {
    title: t`Reminder and list order`,
    caption: t`Set your reminder again in Settings.`,
  },
});

const getOtherKindText = (): KindText => ({
  title: t`Another record`,
  caption: t`Your stock is unchanged.`,
});

export type DamageRow = KindText & { key: string; count: number };

/** Returns one row for each name, and one for the unnamed records of each kind. */
export function createDamageRows(
  records: readonly DamagedRecord[],
): DamageRow[] {
  const kindTexts = getKindTexts();
  const rowsByKey = new Map<string, DamageRow>();
  for (const { kind, name } of records) {
    const { title, caption } = kindTexts[kind] ?? getOtherKindText();
    const key = `${kind}/${name ?? ''}`;
    const count = (rowsByKey.get(key)?.count ?? 0) + 1;
    rowsByKey.set(key, { key, title: name ?? title, caption, count });
  }
  return [...rowsByKey.values()];
}

/** Returns a short list of titles, such as "Rice · A past shopping trip ×2". */
export function summarizeDamage(records: readonly DamagedRecord[]): string {
  const titles = createDamageRows(records).map(({ title, count }) =>
    count > 1 ? `${title} ×${formatNumber(count)}` : title,
  );
  const remainingCount = titles.length - MAX_SUMMARY_TITLE_COUNT;
  return joinCaptions([
    ...titles.slice(0, MAX_SUMMARY_TITLE_COUNT),
    remainingCount > 0 &&
      plural(remainingCount, { one: '# more', other: '# more' }),
  ]);
}
