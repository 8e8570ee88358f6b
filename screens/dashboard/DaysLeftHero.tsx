import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { floorRatio } from '../../domain/common/decimal';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { formatCount } from '../../i18n/numbers';
import { selectCalorieSummary } from '../../store/selectors/calories';
import { selectEmergencyDays } from '../../store/selectors/records';
import { formatDays } from '../common/emergency/labels';

/** Replaces the goal while the household lives on its reserve. */
export function DaysLeftHero() {
  const navigation = useAppNavigation();
  const { days, hasUncountedStock } = useFocusedSelector(selectCalorieSummary);
  const emergencyDays = useAppSelector(selectEmergencyDays);
  const overline = hasUncountedStock
    ? 'Food left for at least'
    : 'Food left for about';
  const figure = formatCount(floorRatio(days), 'day');
  const caption =
    emergencyDays > 0
      ? `Then ${formatDays(emergencyDays)} of emergency food`
      : 'Counted from the start of this week';
  return (
    <HeroCard
      aria-label={`${overline} ${figure}, ${caption}`}
      onPress={() => navigation.navigate('Calories')}
    >
      <Text variant="overline" color="heroAccent">
        {overline}
      </Text>
      <Text variant={days < 1000 ? 'figureHero' : 'figureLarge'} color="onHero">
        {figure}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="onHeroMuted" className="shrink">
          {caption}
        </Text>
        <Icon icon={ChevronRight} color="onHeroMuted" size={15} />
      </View>
    </HeroCard>
  );
}
