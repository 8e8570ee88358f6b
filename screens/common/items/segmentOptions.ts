import { t } from '@lingui/core/macro';

export const getKindOptions = () =>
  [
    { value: 'food', label: t`Food` },
    { value: 'supply', label: t`Supplies` },
  ] as const;

export const getDestinationOptions = () =>
  [
    { value: 'pantry', label: t`To pantry` },
    { value: 'reserve', label: t`To reserve` },
  ] as const;
