export interface ReceiptOcr {
  /** Lets the user choose up to `maxCount` photos. Returns the paths of temporary copies, or none when cancelled. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /**
   * Returns the printed rows of the photo at `photoPath`, top to bottom.
   * The photo is deleted afterwards, also when recognition fails.
   */
  recognizeLines(photoPath: string): Promise<string[]>;
}
