import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { countPeople } from '../../domain/household/household';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';
import { selectCalorieSummary } from '../../store/selectors/calories';
import { selectHousehold } from '../../store/selectors/records';
import { describeCalorieDays } from '../common/calories/calorieText';
import { DaysBar } from '../common/calories/DaysBar';

/** The foot of the hero. It extends to the card's edges, so that all of it can be pressed. */
export function CalorieStrip() {
  const navigation = useAppNavigation();
  const peopleCount = countPeople(useAppSelector(selectHousehold));
  const summary = useFocusedSelector(selectCalorieSummary);
  const text = describeCalorieDays(summary, peopleCount);
  return (
    <Touchable
      aria-label={joinLabels([t`Calories`, text])}
      onPress={() => navigation.navigate('Calories')}
      className="-mx-5 -mb-5 gap-2 border-t border-hero-track px-5 pb-4 pt-3"
    >
      <View className="flex-row items-center gap-1">
        <Text variant="label" color="onHero" className="flex-1">
          {text}
        </Text>
        <Icon icon={ChevronRight} color="onHeroMuted" size={15} />
      </View>
      <DaysBar days={summary.days} targetDays={summary.targetDays} />
    </Touchable>
  );
}
