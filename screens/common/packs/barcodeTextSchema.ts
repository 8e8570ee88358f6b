import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { parseTypedBarcode } from '../../../domain/items/barcode';

/** Accepts `storedBarcodes` as they are, because an import can store any text. */
export function createBarcodeTextSchema(storedBarcodes: readonly string[]) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      const barcode =
        storedBarcodes.find(stored => stored.trim() === text) ??
        parseTypedBarcode(text);
      if (barcode !== null) return barcode;
      context.addIssue(t`Check the 8, 12 or 13 digits under the bars`);
      return z.NEVER;
    });
}
