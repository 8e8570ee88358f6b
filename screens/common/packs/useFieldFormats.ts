import { useDecimalInputFormat } from '../../../hooks/useDecimalInputFormat';
import { useMoneyInputFormat } from '../../../hooks/useMoneyInputFormat';
import type { FieldFormats } from '../../itemEditor/formValues';

export function useFieldFormats(): FieldFormats {
  const formatDecimal = useDecimalInputFormat();
  const formatMoney = useMoneyInputFormat();
  return {
    formatQuantity: value => (value ? formatDecimal(value) : ''),
    formatPrice: amount => (amount ? formatMoney(amount) : ''),
  };
}
