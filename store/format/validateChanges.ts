import type { Records } from '../../domain/records';
import { createChangeValidator } from './changeValidator';
import { throwInvalid, validateRecords } from './decodeRecords';
import { diffRecords } from './diffRecords';
import { KIND_NAMES, RECORD_KINDS } from './recordKinds';

const VALIDATORS = new Map(
  KIND_NAMES.map(name => [
    name,
    createChangeValidator(RECORD_KINDS[name].schema),
  ]),
);

/** Throws a `DataError` that names the field when launch would refuse a record that changed since `previous`. */
export function validateChanges(previous: Records, next: Records): void {
  const rejectedChanges = diffRecords(previous, next).filter(
    ({ kind, value, previousValue }) =>
      value !== undefined && !VALIDATORS.get(kind)?.(value, previousValue),
  );
  validateRecords(rejectedChanges, throwInvalid);
}
