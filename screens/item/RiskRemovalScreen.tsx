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

const REASON_TEXT = {
  used: {
    title: 'Used it up',
    submitLabel: 'Take from stock',
    describeResult: (amount: string) => `Took ${amount} from your stock`,
  },
  discarded: {
    title: 'Discard stock',
    submitLabel: 'Discard',
    describeResult: (amount: string) => `Discarded ${amount}`,
  },
};

const HINTS = {
  pastDate: 'It comes out of the stock that’s past its date.',
  atRisk: 'It comes out of the stock at risk, on top of your usual week.',
};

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
      message: `You only have ${formatExactQuantity(maxQuantity, item.unit)} with that date`,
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
      {...REASON_TEXT[reason]}
      item={item}
      input={input}
      hint={HINTS[status]}
      getChange={getChange}
      saveChange={quantity => removeRiskStock(itemId, status, quantity)}
    />
  );
}
