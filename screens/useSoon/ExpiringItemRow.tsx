import { t } from '@lingui/core/macro';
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
import { joinCaptions, joinLabels } from '../../i18n/lists';
import { formatShortDate } from '../../i18n/dates';
import { formatWithUnit } from '../../i18n/numbers';
import { selectLocations } from '../../store/selectors/locations';
import { selectToday } from '../../store/selectors/records';
import { RiskActions } from './RiskActions';
import { findLocationName } from '../common/locations/locationLabels';

const getAreaLabels = () => ({ pantry: t`Pantry`, reserve: t`Reserve` });

function describeDate({ batch, bestBefore }: BatchRisk, today: CalendarDate) {
  const date = formatShortDate(bestBefore, today);
  return batch.bestBefore === null
    ? t`Best before about ${date}`
    : t`Best before ${date}`;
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

  const quantity = formatWithUnit(sumRisks(risks, status), item.unit);
  const quantityText =
    status === 'pastDate'
      ? t`${quantity} past the date`
      : t`${quantity} at risk`;
  const dateText = describeDate(earliestRisk, today);
  const locationNames = new Set(
    risks.map(
      ({ area, batch }) =>
        findLocationName(locations, batch.locationId) ?? getAreaLabels()[area],
    ),
  );
  const locationText = joinLabels([...locationNames]);

  return (
    <View className="border-b border-border pb-3">
      <ListRow
        aria-label={joinLabels([
          item.name,
          dateText,
          locationText,
          quantityText,
        ])}
        title={item.name}
        caption={joinCaptions([dateText, locationText])}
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
