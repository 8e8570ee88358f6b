import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { HeroFigure } from '../../components/HeroFigure';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';
import { selectCalorieSummary } from '../../store/selectors/calories';
import { selectEmergencyDays } from '../../store/selectors/records';
import { formatDays } from '../common/formatDays';

/** Replaces the goal while the household lives on its reserve. */
export function DaysLeftHero() {
  const navigation = useAppNavigation();
  const { days, hasUncountedStock } = useFocusedSelector(selectCalorieSummary);
  const emergencyDays = useAppSelector(selectEmergencyDays);
  const roundedOverline = hasUncountedStock
    ? t`Food left for at least`
    : t`Food left for about`;
  const overline = days < 1 ? t`Counted food left for` : roundedOverline;
  const figure = formatDays(days);
  const caption =
    emergencyDays > 0
      ? t`Then ${{ duration: formatDays(emergencyDays) }} of emergency food`
      : t`Counted from the start of this week`;
  return (
    <HeroCard
      aria-label={joinLabels([`${overline} ${figure}`, caption])}
      onPress={() => navigation.navigate('Calories')}
    >
      <Text variant="overline" color="heroAccent">
        {overline}
      </Text>
      <HeroFigure text={figure} />
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="onHeroMuted" className="shrink">
          {caption}
        </Text>
        <Icon icon={ChevronRight} color="onHeroMuted" size={15} />
      </View>
    </HeroCard>
  );
}
