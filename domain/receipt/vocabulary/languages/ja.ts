import type { ReceiptLanguage } from './receiptLanguage';

export const JAPANESE: ReceiptLanguage = {
  receiptWords: {
    total: '合計',
    subtotal: '小計',
    tax: '消費税 外税 内税',
    discount: '値引 割引',
  },
};
