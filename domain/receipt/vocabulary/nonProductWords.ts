// Lists of lower-case words, separated by white space.

/** A row that contains one of these is not a product, whatever else it names. */
export const NON_PRODUCT_WORDS = `
subtotal coupon coupons cpn voucher discount disc saved save saving savings rebate promo promotion offer multibuy markdown
points pts rewards loyalty clubcard nectarcard flybuys redeemed earned spend
deposit crv recycling levy fee surcharge donation rounding refund void voided cancelled
visa mastercard amex debit eftpos interac contactless mcard payment pay paid approval terminal
cashier receipt invoice survey thank thanks www tel phone
`;

/**
 * These also occur in product names ("COLGATE TOTAL"), so they mark a row only
 * when it has no word outside this list.
 */
export const ADMINISTRATIVE_WORDS = `
total sub tax taxes vat gst hst pst qst balance bal due change cash card credit tend tender auth amount purchase sale sales
item items sold number count of to in the your you net grand order transaction price regular reg was now each qty includes included
grocery groceries produce dairy bakery meat meats seafood deli frozen chilled fresh food foods household home health beauty
pharmacy refrigerated baked goods general merchandise liquor natural bulk commercial and description
`;

/** A row that starts with one of these is not a product. */
export const LEADING_WORDS = `
total tax taxes vat gst hst pst qst balance change cash was price
`;

/** A row that contains one of these and no price is an address or a greeting. */
export const HEADER_WORDS = `
street st road rd avenue ave blvd boulevard drive lane highway hwy plaza mall store welcome visit manager
`;
