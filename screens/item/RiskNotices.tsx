import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../components/Notice';
import type { Item } from '../../domain/items/item';
import { sumRisks } from '../../domain/stock/risk';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatWithUnit } from '../../i18n/numbers';
import { useBatchRisks } from '../common/items/useBatchRisks';

export function RiskNotices({ item }: { item: Item }) {
  const risks = useBatchRisks(item);
  const navigation = useAppNavigation();
  const pastDateQuantity = sumRisks(risks, 'pastDate');
  const atRiskQuantity = sumRisks(risks, 'atRisk');
  const action = {
    label: t`Review`,
    onPress: () => navigation.navigate('UseSoon', undefined, { pop: true }),
  };
  return (
    <>
      {pastDateQuantity > 0 && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={t`${{ quantity: formatWithUnit(pastDateQuantity, item.unit) }} past the best-before date`}
          text={t`It still counts until you use or discard it.`}
          action={action}
        />
      )}
      {atRiskQuantity > 0 && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t`Use ${{ quantity: formatWithUnit(atRiskQuantity, item.unit) }} soon`}
          text={t`It’s more than you’d use by its date.`}
          action={pastDateQuantity > 0 ? undefined : action}
        />
      )}
    </>
  );
}
