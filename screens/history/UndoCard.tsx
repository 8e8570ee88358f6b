import { plural, t } from '@lingui/core/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { RowGroup } from '../../components/RowGroup';
import type { CalendarDate } from '../../domain/common/dates';
import { getLatestEntry } from '../../domain/common/log';
import { getLatestShop } from '../../domain/shopping/latestShop';
import {
  findCloseUndoBlocker,
  findConfirmUndoBlocker,
  findPurchaseUndoBlocker,
} from '../../domain/stock/undoBlocker';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatShortDate } from '../../i18n/dates';
import { selectRecords } from '../../store/selectors/records';
import { UndoRow } from './UndoRow';

function formatWeek(weekStart: CalendarDate): string {
  return t`Week of ${{ date: formatShortDate(weekStart) }}`;
}

/** Renders nothing when there is no close, shop or purchase to undo. */
export function UndoCard() {
  const { undoClose, undoConfirm, undoPurchase } = useActions();
  const records = useAppSelector(selectRecords);
  const { closeUndo, confirmUndo, confirmedLists, weekCloses } = records;
  const shop = confirmUndo && getLatestShop(records);
  const latestList = getLatestEntry(confirmedLists);
  const purchase = latestList?.purchaseEffect && latestList;
  const close = closeUndo && getLatestEntry(weekCloses);
  if (!shop && !purchase && !close) return null;

  const weekCount = weekCloses.count - (closeUndo?.priorCloseCount ?? 0);
  return (
    <RowGroup>
      {close && (
        <UndoRow
          icon={CalendarCheck}
          action="close"
          caption={
            weekCount > 1
              ? plural(weekCount, {
                  one: `# week at once`,
                  other: `# weeks at once`,
                })
              : formatWeek(close.weekStart)
          }
          consequence={plural(weekCount, {
            1: `What that week used goes back into stock.`,
            one: `You closed # week together, so they’re undone together. What they used goes back into stock.`,
            other: `You closed # weeks together, so they’re undone together. What they used goes back into stock.`,
          })}
          blocker={findCloseUndoBlocker(records)}
          undo={undoClose}
        />
      )}
      {purchase && (
        <UndoRow
          icon={PackagePlus}
          action="purchase"
          caption={purchase.lines[0]?.name}
          consequence={t`What you bought off the list comes out of stock.`}
          blocker={findPurchaseUndoBlocker(records)}
          undo={undoPurchase}
        />
      )}
      {shop && (
        <UndoRow
          icon={ShoppingBasket}
          action="shop"
          caption={formatWeek(shop.weekStart)}
          consequence={
            records.openList
              ? t`What you bought comes out of stock, and any swaps are reversed. That list replaces your open one, which loses its check marks and amounts.`
              : t`What you bought comes out of stock, any swaps are reversed, and the list opens again.`
          }
          blocker={findConfirmUndoBlocker(records)}
          undo={undoConfirm}
        />
      )}
    </RowGroup>
  );
}
