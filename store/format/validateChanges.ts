import { memoizeByValue } from '../../domain/common/memoize';
import type { Records } from '../../domain/records';
import { createChangeValidator } from './changeValidator';
import { throwInvalid, validateRecords } from './decodeRecords';
import { diffRecords, type RecordChange } from './diffRecords';
import { type KindName, RECORD_KINDS } from './recordKinds';

const getChangeValidator = memoizeByValue((kind: KindName) =>
  createChangeValidator(RECORD_KINDS[kind].schema),
);

/** A single record, such as the open list, is large and changes in parts. The other kinds have compiled parsers. */
function needsParsing({ kind, value, previousValue }: RecordChange): boolean {
  if (value === undefined) return false;
  if (RECORD_KINDS[kind].layout !== 'single') return true;
  return !getChangeValidator(kind)(value, previousValue);
}

/** Throws a `DataError` that names the field when launch would refuse a record that changed since `previous`. */
export function validateChanges(previous: Records, next: Records): void {
  validateRecords(
    diffRecords(previous, next).filter(needsParsing),
    throwInvalid,
  );
}
