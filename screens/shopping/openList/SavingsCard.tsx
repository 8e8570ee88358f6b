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
  const amount = useAppSelector(state => {
    const list = selectOpenList(state);
    return list ? getSaveUpAmount(list, selectBudget(state)) : 0;
  });

  const [requestSaveUp] = useBusyAction(async () => {
    const amountText = formatMoney(amount, currency);
    const isConfirmed = await dialog.confirm({
      title: `Save up for ${target.name}?`,
      message: `This week’s ${amountText} goes into your savings, and the extras you haven’t ticked come off the list. A pack is added once there’s enough.`,
      confirmLabel: `Put ${amountText} aside`,
    });
    if (isConfirmed && (await saveUp())) {
      toast.showSuccess(`${amountText} put aside`);
    }
  });

  const isCovered = savedBudget >= target.packPrice;

  function describeSavings() {
    if (savedBudget === 0) return 'That’s more than a week’s extra budget';
    const savedText = `${formatMoney(savedBudget, currency)} put aside`;
    return isCovered
      ? `${savedText}, enough for a pack`
      : `${savedText} so far`;
  }

  return (
    <Notice
      tone="warning"
      icon={PiggyBank}
      title={`${target.name} costs ${formatMoney(target.packPrice, currency)}`}
      text={describeSavings()}
      action={
        !isCovered && amount > 0
          ? { label: 'Save up', onPress: requestSaveUp }
          : undefined
      }
      className="mt-3"
    />
  );
}
