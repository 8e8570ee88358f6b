/**
 * The last cell of an exported row. It holds the item's id and the row's cells,
 * so that an import can tell an edit from a change made in the app since. It is
 * encoded because Find and Replace would otherwise edit both copies of a value.
 */

import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import { goalCorrectionSchema } from '../items/item';
import { calorieLabelSchema } from '../nutrition/calorieLabel';

const PREFIX = 'putby:';
const CHECKSUM_MODULUS = 2 ** 31 - 1;

const referenceSchema = z.object({
  itemId: z.string(),
  locationId: z.string().optional(),
  /** The non-blank cells by field, as CSV with decimal points holds them. */
  cells: z.record(z.string(), z.string()),
  /** Set when the Calories cell is not the user's own figure. */
  calorieLabel: calorieLabelSchema.optional(),
  goalCorrections: z.array(goalCorrectionSchema).optional(),
});

export type Reference = z.infer<typeof referenceSchema>;

function calculateChecksum(bytes: Uint8Array): string {
  let checksum = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    checksum = (checksum * 257 + (bytes[index] ?? 0)) % CHECKSUM_MODULUS;
  }
  return checksum.toString(36);
}

export function isReference(cell: string): boolean {
  return cell.startsWith(PREFIX);
}

export function encodeReference(reference: Reference): string {
  const bytes = utf8fromStringLoose(JSON.stringify(reference));
  return `${PREFIX}${calculateChecksum(bytes)}:${fromByteArray(bytes)}`;
}

/** Returns null when `cell` is not exactly what `encodeReference` wrote. */
export function decodeReference(cell: string): Reference | null {
  const [, checksum, base64 = ''] = cell.split(':');
  try {
    const bytes = toByteArray(base64);
    return calculateChecksum(bytes) === checksum
      ? referenceSchema.parse(JSON.parse(utf8toString(bytes)))
      : null;
  } catch {
    return null;
  }
}
