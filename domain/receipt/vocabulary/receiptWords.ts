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
  /** An online order marks an undelivered product with one of these. Written without spaces. */
  unavailable: string;
};

export const RECEIPT_WORDS: Record<string, Partial<ReceiptWords>> = {
  en: {
    total: 'total balance bal amountdue topay',
    subtotal: 'subtotal subttl netsales',
    totalFiller: `due pay amount grand order your item items sale sales purchase for the net final estimated basket
      goods merchandise paid price cost usd cad aud nzd gbp eur chf`,
    tax: 'tax taxes vat gst hst pst qst',
    taxIncluded: 'inc incl including includes with after',
    taxExcluded: 'ex excl excluding before',
    charge: `deposit dep crv crf ehc recycling recycle ecology enviro levy fee surcharge donation charity rounding rounded ecofee
      delivery shipping gratuity driver redemp redemption`,
    discount: `coupon coupons cpn voucher discount disc saved save saving savings rebate promo promotion offer multibuy
      markdown clubcard`,
    nonProduct: `subtotal points pts rewards loyalty nectarcard flybuys redeemed earned spend refund refunded void voided cancelled
      visa mastercard amex debit eftpos interac contactless mcard payment pay paid approval terminal tend
      cashier receipt invoice survey thank thanks www tel phone`,
    administrative: `total sub tax taxes vat gst hst pst qst balance bal due change cash card credit tender auth amount purchase
      sale sales item items sold number count of to in the your you net grand order transaction price regular reg regprice was now each qty
      includes included original final unit grocery groceries produce dairy bakery meat meats seafood deli frozen chilled fresh food foods household
      home health beauty pharmacy refrigerated baked goods general merchandise liquor natural bulk commercial and description`,
    leading:
      'total tax taxes vat gst hst pst qst balance change cash was price',
    header: `street st road rd avenue ave blvd boulevard drive lane highway hwy plaza mall store welcome visit manager time`,
    detail: 'net gross tare weight manual for per lmt lnt limit spec',
    count: 'qty quantity',
    each: 'ea each',
    unavailable: 'unavailable outofstock notavailable notdelivered notsupplied',
  },
  de: {
    total: 'summe gesamt gesamtbetrag gesamtsumme zuzahlen',
    subtotal: 'zwischensumme',
    tax: 'mwst ust',
    taxIncluded: 'inkl',
    charge: 'pfand leergut',
    discount: 'rabatt preisvorteil',
    nonProduct: 'ruckgeld gegeben kartenzahlung girocard',
    count: 'stk stuck menge',
  },
  fr: {
    total: 'apayer netapayer',
    subtotal: 'soustotal',
    totalFiller: 'ttc payer montant articles',
    tax: 'tva tps tvq',
    charge: 'consigne',
    discount: 'remise rabais',
    nonProduct: 'rendu especes bancaire',
    count: 'qte',
  },
  es: {
    total: 'importe',
    totalFiller: 'pagar compra',
    tax: 'iva',
    discount: 'descuento dto',
    nonProduct: 'efectivo tarjeta cambio',
    count: 'ud uds cantidad',
  },
  ja: {
    total: '合計',
    subtotal: '小計',
    tax: '消費税 外税 内税',
    discount: '値引 割引',
  },
};
