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
import { selectHousehold } from '../../store/selectors/records';
import { formatDays } from '../common/emergency/labels';
import { useWaterUnit } from './useWaterUnit';

const TITLE = 'Drinking water';

export function WaterCard() {
  const navigation = useAppNavigation();
  const household = useAppSelector(selectHousehold);
  const unit = useWaterUnit();
  const litres = household.storedWaterLitres;
  const days = calculateWaterDays(household, litres);
  const storedText =
    litres > 0
      ? `${formatWithUnit(fromLitres(litres, unit), unit)} stored`
      : 'None stored';
  const targetText = `${days >= WATER_TARGET_DAYS ? 'covers' : 'aim for'} ${formatDays(WATER_TARGET_DAYS)}`;
  const value = litres > 0 ? formatDays(days) : 'Add';

  return (
    <RowGroup className="mt-4">
      <ListRow
        aria-label={[TITLE, storedText, targetText, value].join(', ')}
        leading={<IconTile icon={Droplets} tone="info" />}
        title={TITLE}
        caption={`${storedText} · ${targetText}`}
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
