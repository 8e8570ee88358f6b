import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useToast } from '../../components/toast/useToast';
import { formatShortDate } from '../../i18n/dates';
import { formatCount } from '../../i18n/numbers';
import { getLatestEntry } from '../../domain/common/log';
import { getLatestShop } from '../../domain/shopping/latestShop';
import {
  findCloseUndoBlocker,
  findConfirmUndoBlocker,
  findPurchaseUndoBlocker,
  type UndoBlocker,
} from '../../domain/stock/undoBlocker';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { selectRecords } from '../../store/selectors/records';

type UndoRowProps = {
  icon: LucideIcon;
  noun: 'shop' | 'purchase' | 'close';
  caption: string;
  /** What the undo does, shown before it is confirmed. */
  consequence: string;
  successText: string;
  blocker: UndoBlocker | null;
  undo: () => Promise<boolean>;
};

const SHOP_TEXTS = {
  noun: 'shop',
  consequence:
    'What you bought comes out of stock, any swaps are reversed, and the list opens again.',
  successText: 'Shop undone. Your list is open again.',
} as const;

const OFF_LIST_TEXTS = {
  noun: 'purchase',
  consequence: 'What you bought off the list comes out of stock.',
  successText: 'Purchase undone',
} as const;

function describeBlocker(blocker: UndoBlocker, noun: UndoRowProps['noun']) {
  switch (blocker.cause) {
    case 'stockGone':
      return `Can’t be undone: some of the ${blocker.item.name} is gone`;
    case 'laterAction':
      return `To undo it, undo the last ${noun === 'close' ? 'shop' : 'close'} first`;
  }
}

function UndoRow({
  icon,
  noun,
  caption,
  consequence,
  successText,
  blocker,
  undo,
}: UndoRowProps) {
  const { confirm } = useDialog();
  const { showSuccess } = useToast();
  const [runUndo] = useBusyAction(async () => {
    const isConfirmed = await confirm({
      title: `Undo the last ${noun}?`,
      message: consequence,
      confirmLabel: `Undo ${noun}`,
    });
    if (isConfirmed && (await undo())) showSuccess(successText);
  });

  return (
    <ListRow
      title={`Last ${noun}`}
      caption={blocker ? describeBlocker(blocker, noun) : caption}
      leading={<IconTile icon={icon} tone={blocker ? 'neutral' : 'accent'} />}
      control={
        !blocker && (
          <Button
            label="Undo"
            aria-label={`Undo last ${noun}`}
            variant="secondary"
            size="compact"
            onPress={runUndo}
          />
        )
      }
    />
  );
}

/** Renders nothing when there is neither a confirm nor a close to undo. */
export function UndoCard() {
  const { undoClose, undoConfirm, undoPurchase } = useActions();
  const records = useAppSelector(selectRecords);
  const { closeUndo, confirmUndo, confirmedLists, weekCloses } = records;
  const list = confirmUndo && getLatestShop(records);
  const latestList = getLatestEntry(confirmedLists);
  const purchase = latestList?.purchaseEffect && latestList;
  const close = closeUndo && getLatestEntry(weekCloses);
  if (!list && !purchase && !close) return null;

  const closedWeekCount = weekCloses.count - (closeUndo?.priorCloseCount ?? 0);
  const closedWeeks = formatCount(closedWeekCount, 'week');
  const isCatchUp = closedWeekCount > 1;
  return (
    <RowGroup>
      {close && (
        <UndoRow
          icon={CalendarCheck}
          noun="close"
          caption={
            isCatchUp
              ? `${closedWeeks} at once`
              : `Week of ${formatShortDate(close.weekStart)}`
          }
          consequence={
            isCatchUp
              ? `You closed ${closedWeeks} together, so they’re undone together. What they used goes back into stock.`
              : 'What that week used goes back into stock.'
          }
          successText="Close undone"
          blocker={findCloseUndoBlocker(records)}
          undo={undoClose}
        />
      )}
      {purchase && (
        <UndoRow
          icon={ShoppingBasket}
          caption={purchase.lines[0]?.name ?? ''}
          {...OFF_LIST_TEXTS}
          blocker={findPurchaseUndoBlocker(records)}
          undo={undoPurchase}
        />
      )}
      {list && (
        <UndoRow
          icon={ShoppingBasket}
          caption={`Week of ${formatShortDate(list.weekStart)}`}
          {...SHOP_TEXTS}
          {...(records.openList && {
            consequence:
              'What you bought comes out of stock, and any swaps are reversed. That list opens again in place of your open one, whose ticks and amounts are lost.',
          })}
          blocker={findConfirmUndoBlocker(records)}
          undo={undoConfirm}
        />
      )}
    </RowGroup>
  );
}
