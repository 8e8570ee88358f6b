import type { z } from 'zod';

export type DataErrorCode =
  'corrupt' | 'newerVersion' | 'notBackup' | 'tooLarge' | 'truncated';

/** Stored data or a backup file that cannot be used. */
export class DataError extends Error {
  override readonly name = 'DataError';
  readonly code: DataErrorCode;

  constructor(code: DataErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Validates `value`. The error names the first invalid field under `path`. */
export function parseData<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: string,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldPath = [path, ...(issue?.path ?? [])].map(String).join('.');
  throw new DataError('corrupt', `${fieldPath}: ${issue?.message}`);
}

export function isCorruptDataError(error: unknown): boolean {
  return error instanceof DataError && error.code === 'corrupt';
}
