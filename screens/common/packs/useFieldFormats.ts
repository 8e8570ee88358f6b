import { useDecimalInputFormat } from '../../../hooks/useDecimalInputFormat';
import { useMoneyInputFormat } from '../../../hooks/useMoneyInputFormat';

/** Both return a blank text for 0. */
export type FieldFormats = {
  formatQuantity: (value: number) => string;
  formatPrice: (amount: number) => string;
};

export function useFieldFormats(): FieldFormats {
  const formatDecimal = useDecimalInputFormat();
  const formatMoney = useMoneyInputFormat();
  return {
    formatQuantity: value => (value ? formatDecimal(value) : ''),
    formatPrice: amount => (amount ? formatMoney(amount) : ''),
  };
}
