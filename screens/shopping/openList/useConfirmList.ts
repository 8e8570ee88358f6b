import { useDialog } from '../../../components/dialog/useDialog';
import { formatCount } from '../../../i18n/numbers';
import { getPurchasedLines } from '../../../domain/shopping/listTotals';
import { getOpenList } from '../../../domain/shopping/listOperations';
import { useAppEnvironment } from '../../../hooks/AppContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { selectRecords } from '../../../store/selectors/records';
import { selectIsListFromEarlierWeek } from '../../../store/selectors/shopping';

const CHECK_ALL_ACTION = {
  value: 'all',
  label: 'Tick all and confirm',
} as const;

function buildQuestion(purchasedCount: number, uncheckedCount: number) {
  if (purchasedCount === 0) {
    return {
      title: 'Nothing is ticked yet',
      message: 'Only ticked items are added to your stock.',
      actions: [
        CHECK_ALL_ACTION,
        { value: 'checked', label: 'I bought nothing' },
      ],
    } as const;
  }
  const purchasedText = formatCount(purchasedCount, 'ticked item');
  return {
    title: `${formatCount(uncheckedCount, 'item')} not ticked`,
    message: `Only the ${purchasedText} will be added to your stock, and this list will close.`,
    actions: [
      { value: 'checked', label: `Confirm ${purchasedText}` },
      CHECK_ALL_ACTION,
    ],
  } as const;
}

/** Returns a press handler that asks about unchecked lines and a late shop's date, confirms the open list and opens Put away. */
export function useConfirmList() {
  const { store } = useAppEnvironment();
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const { confirmList, setAllLinesChecked } = store.actions;

  const [runConfirmList] = useBusyAction(async () => {
    // Read on press, because a subscription would render the caller on every tick.
    const list = getOpenList(selectRecords(store.getState()));
    const purchasedCount = getPurchasedLines(list).length;
    const uncheckedCount = list.lines.filter(
      line => !line.checked && line.boughtPacks > 0,
    ).length;

    const scope =
      uncheckedCount === 0
        ? 'checked'
        : await dialog.choose({
            ...buildQuestion(purchasedCount, uncheckedCount),
            cancelLabel: 'Keep shopping',
          });
    if (scope === null) return;
    if (scope === 'all' && !(await setAllLinesChecked(true))) return;
    if (selectIsListFromEarlierWeek(store.getState())) {
      navigation.navigate('ShopDate');
    } else if (await confirmList(list.id)) {
      const hasPurchases = scope === 'all' || purchasedCount > 0;
      if (hasPurchases) navigation.navigate('PutAway');
    }
  });
  return runConfirmList;
}
