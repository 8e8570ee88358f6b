/** What the product database knows about a barcode. An unknown field is an empty string. */
export type ProductLookup = {
  barcode: string;
  name: string;
  /** The net quantity as printed on the label, such as "3 x 150 g". */
  quantityText: string;
  /** An Open Food Facts category tag without its language prefix, such as "cereals". */
  category: string;
};
