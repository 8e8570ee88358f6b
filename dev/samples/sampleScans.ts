import type { BarcodeScan } from '../../services/camera/CameraService';

/** The codes that the stand-in camera can show. The first three identify the same product. */
export const SAMPLE_SCANS: Record<string, BarcodeScan> = {
  barcode: { code: '5012345678900', format: 'ean-13' },
  dataMatrix: { code: '\u001d010501234567890015280331', format: 'data-matrix' },
  digitalLink: {
    code: 'https://id.example/01/05012345678900?15=280630',
    format: 'qr',
  },
  scaleLabel: { code: '2123456003505', format: 'ean-13' },
  webAddress: { code: 'https://example.com/offers', format: 'qr' },
};
