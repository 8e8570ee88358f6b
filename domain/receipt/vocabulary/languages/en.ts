import type { ReceiptLanguage } from './receiptLanguage';

export const ENGLISH: ReceiptLanguage = {
  receiptWords: {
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
    unitPrice: 'unitprice',
    unavailable: 'unavailable outofstock notavailable notdelivered notsupplied',
  },
};
