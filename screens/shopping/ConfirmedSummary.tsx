import { plural, t } from '@lingui/core/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/toast/useToast';
import { formatMoney } from '../../i18n/numbers';
import { formatTotal } from '../../i18n/shoppingList';
import type { ListTotals } from '../../domain/shopping/listTotals';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { joinCaptions } from '../../i18n/lists';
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
          ? t`Purchase undone. Your stock is back as it was.`
          : t`List reopened. Your stock is back as it was.`,
      );
    }
  });

  const itemCount = totals.checkedLineCount;
  const textLines = [
    itemCount > 0
      ? joinCaptions([
          plural(itemCount, { one: `# item bought`, other: `# items bought` }),
          formatTotal(totals, currency),
        ])
      : t`Nothing bought this time`,
  ];
  if (savingsTarget && savedBudget > 0) {
    const amount = formatMoney(savedBudget, currency);
    textLines.push(
      t`${amount} put aside for ${{ itemName: savingsTarget.name }}`,
    );
  }

  return (
    <Notice
      prominent
      tone="primary"
      icon={isCompact ? undefined : CircleCheck}
      title={isOffList ? t`Bought off the list` : t`List confirmed`}
      text={textLines.join('\n')}
      action={canUndo ? { label: t`Undo`, onPress: runUndo } : undefined}
    />
  );
}
