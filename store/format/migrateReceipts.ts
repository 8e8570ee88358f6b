import { z } from 'zod';
import {
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../../domain/common/dates';
import {
  amountSchema,
  countSchema,
  idSchema,
  recordDateSchema,
} from '../../domain/common/fieldSchemas';
import { matchReceiptLines } from '../../domain/receipt/matchReceiptLines';
import {
  type Receipt,
  RECEIPT_RETENTION_DAYS,
  type ReceiptLine,
} from '../../domain/receipt/receipt';
import type { RawSnapshot } from './migrations';

const appliedReceiptSchema = z.object({
  lines: z.array(z.object({ key: z.string(), price: amountSchema.nullable() })),
  totals: z.array(amountSchema),
  purchases: z.array(z.object({ itemId: idSchema, packCount: countSchema })),
});

const listSchema = z.object({
  id: idSchema,
  status: z.enum(['open', 'confirmed']),
  weekStart: recordDateSchema,
  confirmedOn: recordDateSchema.nullish(),
  lines: z.array(
    z.object({
      itemId: idSchema,
      name: z.string(),
      unit: z.string(),
      packSize: amountSchema,
      checked: z.boolean(),
    }),
  ),
  receipts: z.array(appliedReceiptSchema).min(1),
});

const correctionsSchema = z.record(z.string(), idSchema.nullable()).catch({});

type List = z.infer<typeof listSchema>;
type AppliedReceipt = z.infer<typeof appliedReceiptSchema>;
type Corrections = z.infer<typeof correctionsSchema>;

function createLine(key: string, price: number | null): ReceiptLine {
  return {
    text: key.toUpperCase(),
    description: key,
    price,
    packCount: 1,
    itemId: null,
    packs: null,
    hasEditedPacks: false,
    listId: null,
    isConfirmed: false,
  };
}

/** Version 1 totals a receipt's packs by item. They are shared out between the lines that match the item. */
function migrateLines(
  { lines, purchases }: AppliedReceipt,
  list: List,
  corrections: Corrections,
): ReceiptLine[] {
  const items = purchases.flatMap(({ itemId }) => {
    const name = list.lines.find(line => line.itemId === itemId)?.name;
    return name ? { id: itemId, name } : [];
  });
  const matches = matchReceiptLines(
    lines.map(line => line.key),
    items,
    corrections,
  );
  const receiptLines = lines.map(({ key, price }) => createLine(key, price));
  for (const { itemId, packCount } of purchases) {
    const listLine = list.lines.find(
      line => line.itemId === itemId && line.checked,
    );
    if (!listLine || packCount === 0) continue;
    const itemLines = receiptLines
      .filter((_line, index) => matches[index]?.itemId === itemId)
      .slice(0, packCount);
    if (itemLines.length === 0) {
      itemLines.push(createLine(listLine.name.toLowerCase(), null));
      receiptLines.push(...itemLines);
    }
    const { packSize: size, unit } = listLine;
    itemLines.forEach((line, index) => {
      const count = Math.ceil((packCount - index) / itemLines.length);
      line.itemId = itemId;
      line.packCount = count;
      line.packs = { count, size, unit, usualSize: size };
      line.hasEditedPacks = true;
      line.listId = list.id;
      line.isConfirmed = list.status === 'confirmed';
    });
  }
  return receiptLines;
}

/**
 * Returns the receipts that version 1 stored on its lists, for the eight weeks
 * before `lastInstant`. A damaged list is left to its own validation.
 */
export function migrateReceipts(
  snapshot: RawSnapshot,
  lastInstant: string | undefined,
): Receipt[] {
  if (!lastInstant) return [];
  const lastDate = toCalendarDate(new Date(lastInstant));
  const corrections = correctionsSchema.parse(snapshot.receiptCorrections);
  const rawLists = [snapshot.confirmedLists, snapshot.openList].flat();
  return rawLists.flatMap(rawList => {
    const list = listSchema.safeParse(rawList).data;
    if (!list) return [];
    const scannedOn: CalendarDate = list.confirmedOn ?? list.weekStart;
    const isExpired =
      list.status === 'confirmed' &&
      countDaysBetween(scannedOn, lastDate) > RECEIPT_RETENTION_DAYS;
    if (isExpired) return [];
    return list.receipts.map((receipt, index) => ({
      id: `${list.id}-${index}`,
      scannedOn,
      stamps: [],
      totals: receipt.totals,
      sumCheck: null,
      lines: migrateLines(receipt, list, corrections),
      addedItemIds: [],
    }));
  });
}
