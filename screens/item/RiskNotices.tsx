import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../components/Notice';
import { formatWithUnit } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import { assessStockRisk } from '../../domain/stock/rotation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/selectors/records';

export function RiskNotices({ item }: { item: Item }) {
  const risk = assessStockRisk(item, useAppSelector(selectToday));
  if (!risk) return null;
  return (
    <>
      {risk.pastDateQuantity > 0 && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={`${formatWithUnit(risk.pastDateQuantity, item.unit)} past the best-before date`}
          text="It still counts until you use or discard it."
        />
      )}
      {risk.atRiskQuantity > 0 && (
        <Notice
          tone="warning"
          icon={Clock}
          title={`Use ${formatWithUnit(risk.atRiskQuantity, item.unit)} soon`}
          text="It’s more than you’d use by its date."
        />
      )}
    </>
  );
}
