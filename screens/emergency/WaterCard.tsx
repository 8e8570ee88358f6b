import { t } from '@lingui/core/macro';
import Droplets from 'lucide-react-native/icons/droplets';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { formatWithUnit } from '../../i18n/numbers';
import {
  calculateWaterDays,
  fromLitres,
  WATER_TARGET_DAYS,
} from '../../domain/emergency/water';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinCaptions, joinLabels } from '../../i18n/lists';
import { selectHousehold } from '../../store/selectors/records';
import { formatDays } from '../common/formatDays';
import { useWaterUnit } from './useWaterUnit';

export function WaterCard() {
  const navigation = useAppNavigation();
  const household = useAppSelector(selectHousehold);
  const unit = useWaterUnit();
  const litres = household.storedWaterLitres;
  const days = calculateWaterDays(household, litres);
  const storedText =
    litres > 0
      ? t`${{ quantity: formatWithUnit(fromLitres(litres, unit), unit) }} stored`
      : t`None stored`;
  const title = t`Drinking water`;
  const duration = formatDays(WATER_TARGET_DAYS);
  const targetText =
    days >= WATER_TARGET_DAYS ? t`covers ${duration}` : t`aim for ${duration}`;
  const value = litres > 0 ? formatDays(days) : t`Add`;

  return (
    <RowGroup className="mt-4">
      <ListRow
        aria-label={joinLabels([title, storedText, targetText, value])}
        leading={<IconTile icon={Droplets} tone="info" />}
        title={title}
        caption={joinCaptions([storedText, targetText])}
        value={value}
        valueColor={litres > 0 ? undefined : 'info'}
        onPress={() => navigation.navigate('WaterEditor')}
      >
        <ProgressBar
          progress={days / WATER_TARGET_DAYS}
          color="info"
          animationKey="water"
        />
      </ListRow>
    </RowGroup>
  );
}
