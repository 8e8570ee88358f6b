import { t } from '@lingui/core/macro';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useDialog } from '../../../components/dialog/useDialog';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/toast/useToast';
import { formatMoney } from '../../../i18n/numbers';
import type { Item } from '../../../domain/items/item';
import { getSaveUpAmount } from '../../../domain/shopping/listOperations';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import {
  selectHousehold,
  selectOpenList,
} from '../../../store/selectors/records';
import { selectBudget } from '../../../store/selectors/shopping';

export function SavingsCard({ target }: { target: Item }) {
  const { saveUp } = useActions();
  const dialog = useDialog();
  const toast = useToast();
  const { currency, savedBudget } = useAppSelector(selectHousehold);
  const saveUpAmount = useAppSelector(state => {
    const list = selectOpenList(state);
    return list ? getSaveUpAmount(list, selectBudget(state)) : 0;
  });

  const itemName = target.name;

  const [requestSaveUp] = useBusyAction(async () => {
    const amount = formatMoney(saveUpAmount, currency);
    const isConfirmed = await dialog.confirm({
      title: t`Save up for ${itemName}?`,
      message: t`This week’s ${amount} goes into your savings, and the extras you haven’t checked come off the list. A pack is added once there’s enough.`,
      confirmLabel: t`Put ${amount} aside`,
    });
    if (isConfirmed && (await saveUp())) {
      toast.showSuccess(t`${amount} put aside`);
    }
  });

  const isCovered = savedBudget >= target.packPrice;

  function describeSavings() {
    if (savedBudget === 0) return t`That’s more than a week’s extra budget`;
    const amount = formatMoney(savedBudget, currency);
    return isCovered
      ? t`${amount} put aside, enough for a pack`
      : t`${amount} put aside so far`;
  }

  return (
    <Notice
      tone="warning"
      icon={PiggyBank}
      title={t`${itemName}: ${{ price: formatMoney(target.packPrice, currency) }} a pack`}
      text={describeSavings()}
      action={
        !isCovered && saveUpAmount > 0
          ? {
              label: t({ message: 'Save up', context: 'put money aside' }),
              onPress: requestSaveUp,
            }
          : undefined
      }
      className="mt-3"
    />
  );
}
