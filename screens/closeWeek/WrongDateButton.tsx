import { t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { useToast } from '../../components/toast/useToast';
import { canRedateSetup } from '../../domain/weeks/clockCorrection';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { selectRecords, selectToday } from '../../store/selectors/records';

/** Renders nothing unless the overdue weeks may come from a clock that was behind at setup. */
export function WrongDateButton() {
  const { redateSetup } = useActions();
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const isOffered = useAppSelector(state =>
    canRedateSetup(selectRecords(state), selectToday(state)),
  );

  const [requestRedating] = useBusyAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: t`Was the date wrong when you set up Putby?`,
      message: t`Your first weeks, and the stock you added then, move up to today. Nothing is used, and dates on packs stay as they are.`,
      confirmLabel: t`Correct the dates`,
    });
    if (!isConfirmed || !(await redateSetup())) return;
    navigation.goBack();
    toast.showSuccess(t`Dates corrected`);
  });
  if (!isOffered) return null;

  return (
    <Button
      variant="text"
      size="compact"
      label={t`My phone’s date was wrong`}
      onPress={requestRedating}
    />
  );
}
