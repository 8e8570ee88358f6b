/**
 * The words that give a receipt its structure, as lower-case lists without
 * accents. All languages apply at once, so a word must not name a product in
 * any of them.
 */
export type ReceiptWords = {
  /** A row that consists of one of these, apart from `totalFiller`, states the total. Labels are written without spaces. */
  total: string;
  subtotal: string;
  totalFiller: string;
  tax: string;
  /** Beside a tax word, these make a total include it: "Total (inc VAT)". */
  taxIncluded: string;
  taxExcluded: string;
  /** Paid for, but not a product. */
  charge: string;
  discount: string;
  /** A row that contains one of these is not a product, whatever else it names. */
  nonProduct: string;
  /** These also occur in product names, so they mark a row only when it has no other word. */
  administrative: string;
  /** A row that starts with one of these is not a product. */
  leading: string;
  /** A row that contains one of these and no price is an address or a greeting. */
  header: string;
  /** The words of a row that holds only a count, a weight or a unit price. */
  detail: string;
  /** These precede or follow a count: "Qty 2", "2 Stk". */
  count: string;
  /** These follow a unit price: "1.09 each". */
  each: string;
  /** These precede a unit price on a row of its own. Written without spaces. */
  unitPrice: string;
  /** An online order marks an undelivered product with one of these. Written without spaces. */
  unavailable: string;
};

/** Translates the words of product names into the English vocabulary. All text is lower case, without accents. */
export type ProductWords = {
  /** Where a name has its head noun: last in "Olivenöl", first in "huile d'olive". */
  headPosition: 'first' | 'last';
  /** True when the words of a name are joined without spaces. */
  hasCompounds: boolean;
  /** Inflections and linking letters that may follow any word of `translations`. */
  endings: string;
  /** `variant=letters` pairs, applied to printed and listed words alike. */
  spellings: string;
  /** Replacements in the text of a name, for what is lost when it is split into words: an initial or an elided article. */
  rewrites: [RegExp, string][];
  /** Words that are in the `receiptWords` of another language, but occur in this one's product names. */
  falseFriends: string;
  /** Articles, pack words and store brands. */
  ignored: string;
  /** `english words: term, term` entries, separated by a bar or a line break. A term may have several words. */
  translations: string;
};

export type ReceiptLanguage = {
  receiptWords: Partial<ReceiptWords>;
  productWords?: ProductWords;
};
