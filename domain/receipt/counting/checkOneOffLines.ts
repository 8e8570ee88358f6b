import { MAX_PRICE } from '../../limits';
import type { Records } from '../../records';
import { patchOpenList } from '../../shopping/listOperations';
import { getProductLines, type Review } from '../review/createReview';
import { stemWord, tokenizeText } from '../tokenizeText';

const getStems = (text: string) => tokenizeText(text).map(stemWord);

/** Checks each one-off line whose words are all in a row that counts for no item. A receipt of an earlier shop checks none. */
export function checkOneOffLines(records: Records, { lines }: Review): Records {
  const { openList } = records;
  if (!openList?.oneOffLines.length || lines.some(line => line.isConfirmed)) {
    return records;
  }
  const rows = getProductLines(lines).filter(line => !line.isAccepted);
  const oneOffLines = openList.oneOffLines.map(line => {
    const stems = getStems(line.name);
    const row = rows.find(({ description }) => {
      const rowStems = getStems(description);
      return stems.length > 0 && stems.every(stem => rowStems.includes(stem));
    });
    if (!row) return line;
    const price = line.price || Math.min(row.price ?? 0, MAX_PRICE);
    return { ...line, price, checked: true };
  });
  return patchOpenList(records, { oneOffLines });
}
