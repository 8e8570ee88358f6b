export interface ReceiptOcr {
  /**
   * Returns the printed rows of the photo at `photoPath`, top to bottom.
   * The photo is deleted afterwards, also when recognition fails.
   */
  recognizeLines(photoPath: string): Promise<string[]>;
}
