import { useCallback } from 'react';
import { formatDecimalInput } from '../i18n/numbers';
import { useServices } from './useServices';

/** Returns a function that formats a number for a text field, with the device's decimal separator. */
export function useDecimalInputFormat(): (value: number) => string {
  const { locale } = useServices();
  return useCallback(
    value => formatDecimalInput(value, locale.getDecimalSeparator()),
    [locale],
  );
}
