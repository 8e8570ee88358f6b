import type { ReceiptOcr } from '../services/receiptOcr/ReceiptOcr';

/** An invented receipt for the sample family, with abbreviations, a misread letter and untracked products. */
const SAMPLE_RECEIPT_LINES = [
  'GREENFIELD MARKET',
  'LONG GRAIN RICE 2KG 3.49',
  'PENNE RIGATE 500G 3.57',
  '3 @ 1.19',
  'CHPD T0MATOES 400G 1.09',
  'CHPD T0MATOES 400G 1.09',
  'PNT BTR SMOOTH 3.59',
  'WHOLE MILK 2L 2.19',
  'BANANAS 1.79',
  '1.20 kg @ 1.49/kg',
  'MATURE CHEDDAR 4.49',
  'RICE VINEGAR 2.29',
  'HONEY GLOW 4.99',
  'BIRTHDAY CARD 2.50',
  'COUPON PNT BTR -0.50',
  'SUBTOTAL 30.58',
  'TAX 0.20',
  'TOTAL 30.78',
];

export class FakeOcr implements ReceiptOcr {
  /** What each photo reads as. An empty array stands for a photo without text. */
  lines: string[] = [...SAMPLE_RECEIPT_LINES];
  /** When set, recognition rejects with this error. */
  failure: Error | null = null;

  /** How many photos the user chooses from the library. 0 cancels. */
  pickedPhotoCount = 1;

  async pickPhotos(maxCount: number): Promise<string[]> {
    const length = Math.min(this.pickedPhotoCount, maxCount);
    return Array.from({ length }, (_, index) => `/photos/${index}.png`);
  }

  async recognizeLines(): Promise<string[]> {
    if (this.failure) throw this.failure;
    return [...this.lines];
  }
}
