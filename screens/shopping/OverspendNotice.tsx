import { t } from '@lingui/core/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/toast/useToast';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { formatMoney } from '../../i18n/numbers';
import { selectCurrency } from '../../store/selectors/records';
import { selectBudget } from '../../store/selectors/shopping';

/** Renders nothing unless spending beyond the budget carries to this or later weeks. */
export function OverspendNotice() {
  const { clearOverspend } = useActions();
  const toast = useToast();
  const currency = useAppSelector(selectCurrency);
  const overspend = useAppSelector(state => selectBudget(state).overspend);
  const [runClear] = useBusyAction(async () => {
    if (await clearOverspend()) {
      toast.showSuccess(t`Cleared. It no longer comes out of your budget.`);
    }
  });
  if (overspend === 0) return null;

  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title={t`${{ amount: formatMoney(overspend, currency) }} spent ahead`}
      text={t`It comes out of your weekly extra budget until it’s made up.`}
      action={{
        label: t({ message: 'Clear', context: 'remove an overspend' }),
        onPress: runClear,
      }}
    />
  );
}
