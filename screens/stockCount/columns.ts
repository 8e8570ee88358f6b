import { t } from '@lingui/core/macro';
import { useWindowDimensions } from 'react-native';
import { PANTRY_COLUMN_HEADING } from '../../i18n/labels';
import { useIsLargeText } from '../../theme/layout';
import { QUANTITY_RULES } from '../common/formSchemas';

const MIN_SINGLE_LINE_WIDTH = 360;

const PANTRY_COLUMN = {
  name: 'pantryQty',
  rules: QUANTITY_RULES,
  getLabel: () => t(PANTRY_COLUMN_HEADING),
  tone: 'accent',
} as const;

const RESERVE_COLUMN = {
  name: 'reserveQty',
  rules: QUANTITY_RULES,
  getLabel: () => t`Reserve`,
  tone: 'primary',
} as const;

export const COLUMNS = [PANTRY_COLUMN, RESERVE_COLUMN];

export type CountColumn = (typeof COLUMNS)[number];

/** Returns true when the columns go under an item's name, at full width. */
export function useIsStacked(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < MIN_SINGLE_LINE_WIDTH || isLargeText;
}
