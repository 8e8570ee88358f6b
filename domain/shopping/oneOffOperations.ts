import type { OperationContext, Records } from '../records';
import { getOpenList, patchOpenList } from './listOperations';
import { type OneOffLine, oneOffLineSchema } from './oneOffLine';

export function addOneOffLine(
  records: Records,
  context: OperationContext,
  name: string,
  price = 0,
): Records {
  const id = context.createId();
  const line = oneOffLineSchema.parse({ id, name, price, checked: false });
  const oneOffLines = [...getOpenList(records).oneOffLines, line];
  return patchOpenList(records, { oneOffLines });
}

export function updateOneOffLine(
  records: Records,
  _context: OperationContext,
  lineId: string,
  changes: Partial<Omit<OneOffLine, 'id'>>,
): Records {
  const oneOffLines = getOpenList(records).oneOffLines.map(line =>
    line.id === lineId ? oneOffLineSchema.parse({ ...line, ...changes }) : line,
  );
  return patchOpenList(records, { oneOffLines });
}

export function removeOneOffLine(
  records: Records,
  _context: OperationContext,
  lineId: string,
): Records {
  const oneOffLines = getOpenList(records).oneOffLines.filter(
    line => line.id !== lineId,
  );
  return patchOpenList(records, { oneOffLines });
}
