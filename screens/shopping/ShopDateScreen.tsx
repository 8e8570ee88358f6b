import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { SheetPanel } from '../../components/SheetPanel';
import { useAppEnvironment } from '../../hooks/AppContext';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { formatLongDate } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectLivesAlone,
  selectOpenList,
  selectToday,
  selectWeekStatus,
} from '../../store/selectors/records';
import { selectIsPutAwayPending } from '../../store/selectors/shopping';
import { DateField } from '../common/DateField';
import { findShopDateError } from '../../domain/shopping/shopDate';

const ERROR_MESSAGES = {
  inFuture: msg`Choose today or an earlier day.`,
  beforeList: msg`That’s before you made this list. Choose a later day.`,
};

/** Confirms a list from an earlier week, with the date of its shop. */
export function ShopDateScreen({ navigation }: ScreenProps<'ShopDate'>) {
  const { store } = useAppEnvironment();
  const today = useAppSelector(selectToday);
  const livesAlone = useAppSelector(selectLivesAlone);
  // Kept from the first render, because confirming removes the open list before the sheet closes.
  const [list] = useState(useAppSelector(selectOpenList));
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const boughtOn = chosenDate ?? today;
  const error = list && findShopDateError(list, boughtOn, today);

  const [confirmShop, isSaving] = useBusyAction(async () => {
    if (!list || !(await store.actions.confirmLateList(list.id, boughtOn)))
      return;
    const state = store.getState();
    const next = selectIsPutAwayPending(state) ? 'putAway' : undefined;
    if (selectWeekStatus(state).overdueWeekCount > 0) {
      navigation.replace('CloseWeek', { next });
    } else if (next) {
      navigation.replace('PutAway');
    } else {
      navigation.goBack();
    }
  });

  function getConfirmLabel() {
    if (boughtOn === today) {
      return livesAlone ? t`I shopped today` : t`We shopped today`;
    }
    const date = formatLongDate(boughtOn, today);
    return livesAlone ? t`I shopped on ${date}` : t`We shopped on ${date}`;
  }

  return (
    <SheetPanel
      title={t`When did you shop?`}
      caption={
        list
          ? t`This list is from the week of ${{ date: formatLongDate(list.weekStart, today) }}.`
          : undefined
      }
      onClose={navigation.goBack}
      footer={
        <Button
          label={getConfirmLabel()}
          busy={isSaving}
          disabled={!!error}
          onPress={confirmShop}
        />
      }
    >
      <DateField
        label={t`Day of the trip`}
        placeholder={t`Today`}
        hint={t`The trip counts for that day’s week.`}
        error={error ? t(ERROR_MESSAGES[error]) : undefined}
        value={chosenDate}
        onChange={setChosenDate}
      />
    </SheetPanel>
  );
}
