import { plural, t } from '@lingui/core/macro';
import { useDialog } from '../../components/dialog/useDialog';
import { useToast } from '../../components/toast/useToast';
import type { CloseRequest } from '../../domain/weeks/closeOperations';
import type { ClosePeriod } from '../../domain/weeks/closePeriod';
import { useActions } from '../../hooks/useActions';
import type { ScreenProps } from '../../navigation/routes';
import { createUndoAction } from '../common/createUndoAction';

function describeClose({ weekCount = 1, method }: CloseRequest): string {
  return method === 'away'
    ? plural(weekCount, {
        1: `Week closed with nothing used`,
        one: `# week closed with nothing used`,
        other: `# weeks closed with nothing used`,
      })
    : plural(weekCount, {
        1: `Week closed`,
        one: `# week closed`,
        other: `# weeks closed`,
      });
}

/** Returns the steps of a close: the questions before it, and saving it with whatever follows. */
export function useSubmitClose({
  navigation,
  route,
}: ScreenProps<'CloseWeek'>) {
  const { closeWeeks, generateList, undoClose } = useActions();
  const dialog = useDialog();
  const toast = useToast();

  const openShopping = () => navigation.popTo('Tabs', { screen: 'Shopping' });

  async function confirmClosingWithOpenList(): Promise<boolean> {
    const choice = await dialog.choose({
      title: t`Your shopping list is still open`,
      message: t`What you bought isn’t in your stock until you confirm it, so closing now leaves it out.`,
      actions: [
        { value: 'list', label: t`Confirm the list first` },
        { value: 'close', label: t`Close anyway` },
      ],
    });
    if (choice === 'list') openShopping();
    return choice === 'close';
  }

  async function confirmClose(period: ClosePeriod, request: CloseRequest) {
    const isAccepted =
      !period.isSecondClose ||
      (await dialog.confirm({
        title: t`Close this week a second time?`,
        message: t`Another full week’s use will come off your stock.`,
        confirmLabel: t`Close again`,
        destructive: true,
      }));
    const isListAffected = period.hasOpenList && request.method !== 'away';
    return isAccepted && (!isListAffected || confirmClosingWithOpenList());
  }

  async function reopenWeeks() {
    if (await undoClose()) {
      toast.showSuccess(t`Close undone. Your stock is back as it was.`);
    }
  }

  const offerStockCount = () =>
    dialog.confirm({
      title: t`Count your stock?`,
      message: t`Putby took off your usual amounts. A quick count corrects anything that went differently.`,
      confirmLabel: t`Count now`,
      cancelLabel: t`Not now`,
    });

  /** Resolves false when the close was not saved, and the screen stays. */
  async function saveClose(period: ClosePeriod, request: CloseRequest) {
    if (!(await closeWeeks(request))) return false;
    const next = route.params?.next;
    const isEstimate = period.missedWeekCount > 0 && request.method === 'stock';
    if (isEstimate && (await offerStockCount())) {
      navigation.replace('StockCount', { kind: 'food' });
    } else if (next === 'putAway') {
      navigation.replace('PutAway');
    } else {
      if (next === 'generateList') await generateList();
      navigation.goBack();
    }
    toast.showSuccess(describeClose(request), createUndoAction(reopenWeeks));
    return true;
  }

  return { confirmClose, saveClose, openShopping };
}
