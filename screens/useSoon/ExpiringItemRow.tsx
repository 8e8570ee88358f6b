import { memo } from 'react';
import { View } from 'react-native';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { CalendarDate } from '../../domain/common/dates';
import {
  type BatchRisk,
  findEarliestRisk,
  type RiskStatus,
  sumRisks,
} from '../../domain/stock/risk';
import type { ExpiringItem } from '../../domain/stock/expiringStock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatShortDate } from '../../i18n/dates';
import { formatWithUnit } from '../../i18n/numbers';
import { selectLocations } from '../../store/selectors/locations';
import { selectToday } from '../../store/selectors/records';
import { RiskActions } from './RiskActions';
import { findLocationName } from '../common/locations/locationLabels';

const AREA_LABELS = { pantry: 'Pantry', reserve: 'Reserve' };

function describeDate({ batch, bestBefore }: BatchRisk, today: CalendarDate) {
  const dateText = formatShortDate(bestBefore, today);
  return batch.bestBefore === null
    ? `Best before about ${dateText}`
    : `Best before ${dateText}`;
}

type ExpiringItemRowProps = { stock: ExpiringItem; status: RiskStatus };

export const ExpiringItemRow = memo(function ExpiringItemRow({
  stock: { item, risks: allRisks },
  status,
}: ExpiringItemRowProps) {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const locations = useAppSelector(selectLocations);
  const risks = allRisks.filter(risk => risk.status === status);
  const earliestRisk = findEarliestRisk(risks);
  if (!earliestRisk) return null;

  const amount = formatWithUnit(sumRisks(risks, status), item.unit);
  const quantityText =
    status === 'pastDate' ? `${amount} past the date` : `${amount} at risk`;
  const dateText = describeDate(earliestRisk, today);
  const locationNames = new Set(
    risks.map(
      ({ area, batch }) =>
        findLocationName(locations, batch.locationId) ?? AREA_LABELS[area],
    ),
  );
  const locationText = [...locationNames].join(', ');

  return (
    <View className="border-b border-border pb-3">
      <ListRow
        aria-label={[item.name, dateText, locationText, quantityText].join(
          ', ',
        )}
        title={item.name}
        caption={`${dateText} · ${locationText}`}
        leading={<ItemIcon item={item} />}
        divider={false}
        chevron
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      >
        <Text
          variant="label"
          color={status === 'pastDate' ? 'danger' : 'warning'}
          className="-mt-1.5"
        >
          {quantityText}
        </Text>
      </ListRow>
      <RiskActions item={item} status={status} />
    </View>
  );
});
