import { BARCODE_FORMATS } from '../../domain/items/barcode';
import type { BarcodeScan } from './CameraService';

type DetectedCode = { code: string | undefined; format: string };

/** Returns the readable codes of one frame in the order of `BARCODE_FORMATS`, where formats that can hold a date come first. */
export function readFrameCodes(codes: readonly DetectedCode[]): BarcodeScan[] {
  return BARCODE_FORMATS.flatMap(format =>
    codes.flatMap(({ code, format: detectedFormat }) =>
      code && detectedFormat === format ? { code, format } : [],
    ),
  );
}
