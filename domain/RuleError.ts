export type RuleErrorCode =
  | 'duplicateBarcode'
  | 'duplicateLocation'
  | 'duplicateName'
  | 'emergencyItemLimit'
  | 'insufficientStock'
  | 'itemLimit'
  | 'listAlreadyOpen'
  | 'locationLimit'
  | 'notFound'
  | 'readOnly'
  | 'undoStockMissing';

/** An action that the rules refuse. Screens choose the user's wording from `code`. */
export class RuleError extends Error {
  override readonly name = 'RuleError';
  readonly code: RuleErrorCode;
  /** The name of the item that caused the refusal, when there is one. */
  readonly itemName: string | undefined;

  constructor(code: RuleErrorCode, message: string, itemName?: string) {
    super(message);
    this.code = code;
    this.itemName = itemName;
  }
}
