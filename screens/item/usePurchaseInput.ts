import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { CalendarDate } from '../../domain/common/dates';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/selectors/records';
import { PRICE_RULES, readNumberText } from '../common/formSchemas';

/** The optional price and date of a purchase off the list. */
export function usePurchaseInput() {
  const today = useAppSelector(selectToday);
  const [priceText, setPriceText] = useState('');
  const [boughtOn, setBoughtOn] = useState<CalendarDate | null>(null);
  const { value: price = 0, error: priceError } = readNumberText(
    priceText,
    PRICE_RULES,
  );
  const dateError =
    boughtOn && boughtOn > today
      ? t`Choose today or an earlier day.`
      : undefined;
  return {
    priceText,
    setPriceText,
    price,
    priceError,
    boughtOn,
    setBoughtOn,
    dateError,
    isEdited: priceText !== '' || boughtOn !== null,
  };
}
