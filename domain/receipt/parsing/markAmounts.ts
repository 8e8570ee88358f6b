import { applyRewrites } from '../../common/text';
import { normalizeReceiptText } from '../tokenizeText';

/** How one receipt prints its amounts. */
export type AmountFormat = {
  /** False for prices such as "2,380" in yen. */
  hasDecimals: boolean;
  /** True when "1 234,50" is one amount, and false when it is a count and an amount. */
  hasSpaceGrouping: boolean;
};

export const DEFAULT_AMOUNT_FORMAT: AmountFormat = {
  hasDecimals: true,
  hasSpaceGrouping: true,
};

/** An amount in the text that `markAmounts` returns. */
export const MARKED_AMOUNT_PATTERN = /¤(-?\d+\.\d\d)/g;

/** An apostrophe in a weight or before two final digits is a misread decimal point: "1'250 kg". */
const MISREAD_POINT_PATTERN = /(\d) ?['’`](?=\d{3} ?(?:kg|lb)|\d\d$)/gi;

/** Misreadings and their repairs, in order. Every quantifier is bounded, so each takes linear time. */
const REPAIRS: [RegExp, string][] = [
  // "S3.17" for "$3.17".
  [/\bs(?=\d{1,3} ?\. ?\d\d)/g, '$$'],
  // "3. 99" and "0 .990 kg", but not a product code before ".50".
  [
    /(?<![\d.,])(\d{1,3})(?: [.,] ?|[.,] )(\d\d(?=-?$|-? ?[a-z*]{1,2}$| ?\/| ea| l.t| \$?\d{1,3} ?[.,])|\d{2,3}(?= ?(?:k[g9q]|[l1i]b)))/g,
    '$1.$2',
  ],
  [/([$£€] ?\d{1,3}) ?\. ?(\d\d)(?!\d)/g, '$1.$2'],
  // "$2.4 7" and "1.11 0 kg".
  [/(\$\d{1,3}\.\d) (\d)(?![\d.,])/g, '$1$2'],
  [/(\d\.\d{1,2}) (\d{1,2} ?kg)/g, '$1$2'],
  // "$4 29".
  [/([$£€] ?\d{1,3}) (\d\d)(?=$| [a-z]{1,2}$)/g, '$1.$2'],
  [/\bq ?t ?y\b/g, 'qty'],
  // "6 x ( 0,89 )".
  [/(\d ?x) ?\( ?(\d{1,3},\d\d) ?\)/g, '$1 $2'],
  // A count that is joined to a name with two prices: "2LECHE 0,89 1,78".
  [/^(\d{1,2})(?=[a-z]{4}.{0,40} \d{1,3},\d\d \d{1,3},\d\d$)/, '$1 '],
  // A purchase limit is no name and no count: "lmt 4".
  [/ l(?:imi|rn|[mn~])t \d{1,2}\b/g, ' ea'],
  // A tare weight is no price: "TARE = .02".
  [
    /\b(?:tare(?: weight)?|tw) ?[=:]? ?\d{0,2}[.,]\d{1,3}(?: ?(?:kg|lb))?/g,
    'tare',
  ],
];

const SPACE_GROUPED_PATTERN =
  /(?<![\w.,])\d{1,3}(?: \d{3}){1,2}(?=,\d\d(?!\d))/g;
const SPACE_GROUPED_INTEGER_PATTERN =
  /(?<![\w.,])\d{1,3}(?: \d{3}){1,2}(?![\d.,])/g;

/** Not a size such as "1.25L", a rate such as "3.25%" or a date such as "12.03.24". */
const DECIMAL_AMOUNT_PATTERN =
  /(-?)(?:[$£€¥₹] ?)?(-?)(?<!\d[.,]?)((?:\d{1,3}(?:(?:,\d{3}){1,2}\.|(?:\.\d{3}){1,2},)|\d{0,8}[.,])\d\d)(?![.,]?\d| ?%|l\b| ?(?:k[g9q]|[l1i]bs?|oz|fl|[cm]l|ltr?)\b)(?: ?(?:€|euro?\b))?(-?)/g;
/** An amount that its currency sign identifies: "¥2,380", "298円", or "£2" at the end of a row. */
const SIGNED_INTEGER_PATTERNS = [
  /(-?)(?:[¥￥₩]|\brp\.?) ?(-?)(\d{1,3}(?:[.,]\d{3}){1,2}|\d{1,8})(?!\d)(-?)/g,
  /(-?)()(?<![\d.,¤])(\d{1,3}(?:[.,]\d{3}){1,2}|\d{1,8}) ?[円원](-?)/g,
  /(-?)[$£€](-?)(\d{1,2})(?=[ *]{0,4}$)()/g,
];
/** On a receipt without decimals, the last number of a row and a number after a multiplication sign. */
const INTEGER_AMOUNT_PATTERN =
  /(?<=^|[ @])(-?)[$£€]?(-?)(\d{1,3}(?:[.,]\d{3}){1,2}|\d{2,7})(?=-?$|-? ?[a-z*※]$|-? [a-z]{2}$|(?<=[@x×] ?[\d.,]{2,9}) )(-?)/g;
const PENCE_PATTERN = /(?<=^| )(-?)()(\d{1,2})p$()/g;

function replaceAmounts(text: string, pattern: RegExp, divisor: number) {
  return text.replace(
    pattern,
    (
      _match,
      outerSign: string,
      innerSign: string,
      digits: string,
      trailingSign: string,
    ) => {
      const sign = outerSign || innerSign || trailingSign ? '-' : '';
      const amount = Number(digits.replace(/\D/g, '')) / divisor;
      return ` ¤${sign}${amount.toFixed(2)} `;
    },
  );
}

/** Returns the normalised text of `rawLine`, with each amount of money in the form "¤-1234.50". */
export function markAmounts(rawLine: string, format: AmountFormat): string {
  let text = normalizeReceiptText(
    rawLine.replace(MISREAD_POINT_PATTERN, '$1.').replace(/¤/g, ' '),
  ).replace(/−/g, '-');
  text = applyRewrites(text, REPAIRS);
  if (format.hasSpaceGrouping) {
    text = text.replace(
      format.hasDecimals
        ? SPACE_GROUPED_PATTERN
        : SPACE_GROUPED_INTEGER_PATTERN,
      digits => digits.replace(/ /g, ''),
    );
  }
  text = replaceAmounts(text, DECIMAL_AMOUNT_PATTERN, 100);
  text = replaceAmounts(text, PENCE_PATTERN, 100);
  for (const pattern of SIGNED_INTEGER_PATTERNS) {
    text = replaceAmounts(text, pattern, 1);
  }
  if (!format.hasDecimals) {
    text = replaceAmounts(text, INTEGER_AMOUNT_PATTERN, 1);
  }
  return text.replace(/ {2,}/g, ' ').trim();
}

export function listAmounts(markedText: string): number[] {
  return (markedText.match(MARKED_AMOUNT_PATTERN) ?? []).map(amount =>
    Number(amount.slice(1)),
  );
}
