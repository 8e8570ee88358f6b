import { formatMoneyInput } from '../i18n/numbers';
import { useServices } from './useServices';

/** Returns a function that formats an amount for a text field, with the device's decimal separator. */
export function useMoneyInputFormat(): (amount: number) => string {
  const { locale } = useServices();
  return amount => formatMoneyInput(amount, locale.getDecimalSeparator());
}
