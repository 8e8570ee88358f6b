import { useDialog } from '../../../components/dialog/useDialog';
import { formatCount } from '../../../i18n/numbers';
import { getPurchasedLines } from '../../../domain/shopping/listTotals';
import { getOpenList } from '../../../domain/shopping/listOperations';
import { useAppEnvironment } from '../../../hooks/AppContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import {
  selectLatestConfirmedList,
  selectRecords,
} from '../../../store/selectors/records';
import { selectIsListFromEarlierWeek } from '../../../store/selectors/shopping';

const CHECK_ALL_ACTION = {
  value: 'all',
  label: 'Tick all and confirm',
} as const;

function buildQuestion(checkedCount: number, uncheckedCount: number) {
  if (checkedCount === 0) {
    return {
      title: 'Nothing is ticked yet',
      message: 'Only ticked items are added to your stock.',
      actions: [
        CHECK_ALL_ACTION,
        { value: 'checked', label: 'I bought nothing' },
      ],
    } as const;
  }
  const checkedText = formatCount(checkedCount, 'ticked item');
  return {
    title: `${formatCount(uncheckedCount, 'item')} not ticked`,
    message: `Only the ${checkedText} will be added to your stock, and this list will close.`,
    actions: [
      { value: 'checked', label: `Confirm ${checkedText}` },
      CHECK_ALL_ACTION,
    ],
  } as const;
}

/** Opens the screen that follows Confirm. Null means that there is none. */
type OpenNext = (route: 'PutAway' | 'ShopDate' | null) => void;

/** Returns a press handler that asks about unchecked lines and a late shop's date, confirms the open list and opens Put away. */
export function useConfirmList(openNext: OpenNext) {
  const { store } = useAppEnvironment();
  const dialog = useDialog();
  const { confirmList, setAllLinesChecked } = store.actions;

  const [runConfirmList] = useBusyAction(async () => {
    // Read on press, because a subscription would render the caller whenever a line is checked.
    const list = getOpenList(selectRecords(store.getState()));
    const lines = [
      ...list.lines.filter(line => line.boughtPacks > 0),
      ...list.oneOffLines,
    ];
    const checkedCount = lines.filter(line => line.checked).length;
    const uncheckedCount = lines.length - checkedCount;

    const scope =
      uncheckedCount === 0
        ? 'checked'
        : await dialog.choose({
            ...buildQuestion(checkedCount, uncheckedCount),
            cancelLabel: 'Keep shopping',
          });
    if (scope === null) return;
    if (scope === 'all' && !(await setAllLinesChecked(true))) return;
    if (selectIsListFromEarlierWeek(store.getState())) {
      openNext('ShopDate');
    } else if (await confirmList(list.id)) {
      const confirmedList = selectLatestConfirmedList(store.getState());
      const hasPurchases =
        !!confirmedList && getPurchasedLines(confirmedList).length > 0;
      openNext(hasPurchases ? 'PutAway' : null);
    }
  });
  return runConfirmList;
}
