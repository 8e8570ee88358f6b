import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { TabHeader } from '../../components/TabHeader';
import { getWeekStart } from '../../domain/weeks/calendar';
import { formatLongDate } from '../../i18n/dates';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { AppState } from '../../store/AppState';
import {
  selectHousehold,
  selectOpenList,
  selectWeekStatus,
} from '../../store/selectors/records';
import { useIsLargeText } from '../../theme/layout';

const selectWeekStart = (state: AppState) =>
  selectOpenList(state)?.weekStart ??
  getWeekStart(
    selectHousehold(state),
    selectWeekStatus(state).currentWeekIndex,
  );

export function ShoppingHeader({ actions }: { actions?: ReactNode }) {
  const isLargeText = useIsLargeText();
  const date = formatLongDate(useAppSelector(selectWeekStart));
  return (
    <TabHeader
      title={t`Shopping`}
      caption={isLargeText && actions ? date : t`Week of ${date}`}
      actions={actions}
    />
  );
}
