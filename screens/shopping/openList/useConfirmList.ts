import { plural, t } from '@lingui/core/macro';
import { useDialog } from '../../../components/dialog/useDialog';
import { getPurchasedLines } from '../../../domain/shopping/listTotals';
import { getOpenList } from '../../../domain/shopping/listOperations';
import { useAppEnvironment } from '../../../hooks/AppContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import {
  selectLatestConfirmedList,
  selectRecords,
} from '../../../store/selectors/records';
import { selectIsListFromEarlierWeek } from '../../../store/selectors/shopping';

function buildQuestion(checkedCount: number, uncheckedCount: number) {
  const checkAllAction = {
    value: 'all',
    label: t`Tick all and confirm`,
  } as const;
  if (checkedCount === 0) {
    return {
      title: t`Nothing is checked yet`,
      message: t`Only checked items are added to your stock.`,
      actions: [
        checkAllAction,
        { value: 'checked', label: t`I bought nothing` },
      ],
    } as const;
  }
  return {
    title: plural(uncheckedCount, {
      one: `# item not checked`,
      other: `# items not checked`,
    }),
    message: plural(checkedCount, {
      one: `Only the # checked item will be added to your stock, and this list will close.`,
      other: `Only the # checked items will be added to your stock, and this list will close.`,
    }),
    actions: [
      {
        value: 'checked',
        label: plural(checkedCount, {
          one: `Confirm # checked item`,
          other: `Confirm # checked items`,
        }),
      },
      checkAllAction,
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
            cancelLabel: t`Keep shopping`,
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
