import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/toast/useToast';
import { formatCount, formatMoney } from '../../i18n/numbers';
import { formatTotal } from '../../i18n/shoppingList';
import type { ListTotals } from '../../domain/shopping/listTotals';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { selectHousehold, selectRecords } from '../../store/selectors/records';
import { useIsCompactLayout } from '../../theme/layout';
import { selectSavingsTarget } from '../../store/selectors/shopping';

type ConfirmedSummaryProps = { totals: ListTotals; isOffList: boolean };

export function ConfirmedSummary({ totals, isOffList }: ConfirmedSummaryProps) {
  const { undoConfirm, undoPurchase } = useActions();
  const toast = useToast();
  const isCompact = useIsCompactLayout();
  const { currency, savedBudget } = useAppSelector(selectHousehold);
  const savingsTarget = useAppSelector(selectSavingsTarget);
  const canUndo = useAppSelector(
    state => isOffList || selectRecords(state).confirmUndo !== null,
  );
  const [runUndo] = useBusyAction(async () => {
    if (await (isOffList ? undoPurchase() : undoConfirm())) {
      toast.showSuccess(
        isOffList
          ? 'Purchase undone. Your stock is back as it was.'
          : 'List reopened. Your stock is back as it was.',
      );
    }
  });

  const textLines = [
    totals.checkedLineCount > 0
      ? `${formatCount(totals.checkedLineCount, 'item')} bought · ${formatTotal(totals, currency)}`
      : 'Nothing bought this time',
  ];
  if (savingsTarget && savedBudget > 0) {
    textLines.push(
      `${formatMoney(savedBudget, currency)} put aside for ${savingsTarget.name}`,
    );
  }

  return (
    <Notice
      prominent
      tone="primary"
      icon={isCompact ? undefined : CircleCheck}
      title={isOffList ? 'Bought off the list' : 'List confirmed'}
      text={textLines.join('\n')}
      action={canUndo ? { label: 'Undo', onPress: runUndo } : undefined}
    />
  );
}
