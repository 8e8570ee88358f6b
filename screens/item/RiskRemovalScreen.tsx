import { t } from '@lingui/core/macro';
import { sumDecimals } from '../../domain/common/decimal';
import { type StockArea, sumBatches } from '../../domain/stock/batch';
import { sumRisks } from '../../domain/stock/risk';
import { planRiskRemoval } from '../../domain/stock/riskOperations';
import { useActions } from '../../hooks/useActions';
import { formatExactQuantity } from '../../i18n/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { useBatchRisks } from '../common/items/useBatchRisks';
import { useInitialItem } from '../common/items/useInitialItem';
import { StockSheet } from './StockSheet';
import { useQuantityInput } from './useQuantityInput';

const getReasonText = () => ({
  used: {
    title: t`Used it up`,
    submitLabel: t`Take from stock`,
    describeResult: (quantity: string) => t`Took ${quantity} from your stock`,
  },
  discarded: {
    title: t`Discard stock`,
    submitLabel: t({ message: 'Discard', context: 'throw food away' }),
    describeResult: (quantity: string) => t`Discarded ${quantity}`,
  },
});

const getHints = () => ({
  pastDate: t`It comes out of the stock that’s past its date.`,
  atRisk: t`It comes out of the stock at risk, on top of your usual week.`,
});

export function RiskRemovalScreen({ route }: ScreenProps<'RiskRemoval'>) {
  const { itemId, status, reason } = route.params;
  const { removeRiskStock } = useActions();
  const item = useInitialItem(itemId);
  const risks = useBatchRisks(item).filter(risk => risk.status === status);
  const maxQuantity = sumBatches(risks.map(risk => risk.batch));
  const input = useQuantityInput({
    defaultQuantity: sumRisks(risks, status),
    limit: {
      quantity: maxQuantity,
      message: t`You only have ${{ quantity: formatExactQuantity(maxQuantity, item.unit) }} with that date`,
    },
  });

  function getChange(quantity: number) {
    const removals = planRiskRemoval(risks, quantity);
    const sumRemovals = (area: StockArea) =>
      sumDecimals(
        removals.filter(part => part.area === area).map(part => part.quantity),
      );
    return { pantry: -sumRemovals('pantry'), reserve: -sumRemovals('reserve') };
  }

  return (
    <StockSheet
      {...getReasonText()[reason]}
      item={item}
      input={input}
      hint={getHints()[status]}
      getChange={getChange}
      saveChange={quantity => removeRiskStock(itemId, status, quantity)}
    />
  );
}
