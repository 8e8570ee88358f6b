import { memoizeByValue } from '../../domain/common/memoize';
import type { Records } from '../../domain/records';
import { createChangeValidator } from './changeValidator';
import { throwInvalid, validateRecords } from './decodeRecords';
import { diffRecords } from './diffRecords';
import { type KindName, RECORD_KINDS } from './recordKinds';

const getChangeValidator = memoizeByValue((kind: KindName) =>
  createChangeValidator(RECORD_KINDS[kind].schema),
);

/** Throws a `DataError` that names the field when launch would refuse a record that changed since `previous`. */
export function validateChanges(previous: Records, next: Records): void {
  const rejectedChanges = diffRecords(previous, next).filter(
    ({ kind, value, previousValue }) =>
      value !== undefined && !getChangeValidator(kind)(value, previousValue),
  );
  validateRecords(rejectedChanges, throwInvalid);
}
