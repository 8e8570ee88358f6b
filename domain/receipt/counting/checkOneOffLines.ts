import { MAX_PRICE } from '../../limits';
import type { Records } from '../../records';
import { patchOpenList } from '../../shopping/listOperations';
import type { OneOffLine } from '../../shopping/oneOffLine';
import { getPricePaid } from '../receipt';
import type { ReviewLine } from '../review/reviewLines';
import { stemWord, tokenizeText } from '../tokenizeText';

const getStems = (text: string) => tokenizeText(text).map(stemWord);

/** Returns the first of `rows` that has all the words of `name`. */
function findRow({ name }: OneOffLine, rows: readonly ReviewLine[]) {
  const stems = getStems(name);
  return rows.find(({ description }) => {
    const rowStems = getStems(description);
    return stems.length > 0 && stems.every(stem => rowStems.includes(stem));
  });
}

/** Moves each of `products` that names a one-off line and no item clearly to the `oneOff` section. A receipt of an earlier shop has none. */
export function markOneOffRows(
  lines: readonly ReviewLine[],
  products: readonly ReviewLine[],
  { openList }: Records,
): ReviewLine[] {
  const rows = products.filter(
    ({ section }) => section === 'untracked' || section === 'uncertain',
  );
  const oneOffLines = lines.some(line => line.isConfirmed)
    ? []
    : (openList?.oneOffLines ?? []);
  const oneOffRows = new Set(oneOffLines.map(line => findRow(line, rows)));
  return lines.map(line =>
    oneOffRows.has(line)
      ? { ...line, section: 'oneOff', itemId: null, packs: null }
      : line,
  );
}

/** False once the user has assigned or ignored the row. */
export function isOneOffRow({ section, source }: ReviewLine): boolean {
  return section === 'oneOff' && source !== 'user';
}

/** Checks the one-off lines that `lines` name, and prices those without a price. Returns `records` when none changes. */
export function checkOneOffLines(
  records: Records,
  lines: readonly ReviewLine[],
): Records {
  const rows = lines.filter(isOneOffRow);
  const previousLines = records.openList?.oneOffLines ?? [];
  const oneOffLines = previousLines.map(line => {
    const row = findRow(line, rows);
    if (!row) return line;
    const price = line.price || Math.min(getPricePaid(row) ?? 0, MAX_PRICE);
    return line.checked && price === line.price
      ? line
      : { ...line, price, checked: true };
  });
  return oneOffLines.every((line, index) => line === previousLines[index])
    ? records
    : patchOpenList(records, { oneOffLines });
}
