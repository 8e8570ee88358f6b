import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { getWeekStart } from '../../domain/weeks/calendar';
import { formatLongDate } from '../../i18n/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import {
  selectEmergencyItems,
  selectHousehold,
  selectLivesAlone,
  selectWeekCloses,
  selectWeekStatus,
} from '../../store/selectors/records';
import { useIsShortWindow } from '../../theme/layout';
import { DamageNotice } from '../common/backup/DamageNotice';
import { LivingSwitch } from '../common/calories/LivingSwitch';
import { ReadOnlyBanner } from '../common/subscription/ReadOnlyBanner';
import { BackupPrompt } from './BackupPrompt';
import { CorrectionCard } from './CorrectionCard';
import { DaysLeftHero } from './DaysLeftHero';
import { FullReserveCard } from './FullReserveCard';
import { GapOffer } from './GapOffer';
import { GoalHero } from './GoalHero';
import { HistoryCard } from './HistoryCard';
import { LongTermCard } from './LongTermCard';
import { RunsOutFirst } from './RunsOutFirst';
import {
  selectHasFood,
  selectHasSupplies,
  selectIsUseUrgent,
} from './selectors';
import { SuppliesCard } from './SuppliesCard';
import { SupplyFigures } from './SupplyFigures';
import { UseSoonCard } from './UseSoonCard';
import { WeekCard } from './WeekCard';
import { WeekFood } from './WeekFood';

function NoFoodState() {
  const navigation = useAppNavigation();
  const isShortWindow = useIsShortWindow();
  const livesAlone = useAppSelector(selectLivesAlone);
  return (
    <EmptyView
      illustration={isShortWindow ? null : undefined}
      title={livesAlone ? t`Add foods you eat` : t`Add foods your family eats`}
      text={t`Start with five or six staples. We’ll work out what to buy each week.`}
    >
      <Button
        label={t`Add item`}
        icon={Plus}
        onPress={() => navigation.navigate('ItemEditor', { kind: 'food' })}
      />
      <Button
        label={t`Browse suggestions`}
        variant="secondary"
        onPress={() => navigation.navigate('Suggestions', { kind: 'food' })}
      />
    </EmptyView>
  );
}

function BuildingCards() {
  const hasFood = useAppSelector(selectHasFood);
  const hasSupplies = useAppSelector(selectHasSupplies);
  const hasEmergencyFood = useAppSelector(selectEmergencyItems).length > 0;
  const hasCloses = useAppSelector(selectWeekCloses).count > 0;
  const hasItems = hasFood || hasSupplies;
  const hasRecords = hasItems || hasEmergencyFood;
  const isUseUrgent = useFocusedSelector(selectIsUseUrgent);

  return (
    <>
      <GoalHero hasItems={hasItems} />
      {(hasFood || hasEmergencyFood) && <SupplyFigures />}
      {hasItems && <WeekCard />}
      {isUseUrgent && <UseSoonCard />}
      {hasFood && <GapOffer />}
      <FullReserveCard />
      {(hasItems || hasCloses) && <HistoryCard />}
      {!isUseUrgent && <UseSoonCard />}
      <RunsOutFirst />
      <LongTermCard />
      {hasSupplies && <SuppliesCard />}
      <CorrectionCard />
      {!hasFood && <NoFoodState />}
      {hasRecords && <BackupPrompt />}
    </>
  );
}

function LivingCards() {
  return (
    <>
      <DaysLeftHero />
      <WeekCard />
      <WeekFood />
      <LivingSwitch />
    </>
  );
}

export function DashboardScreen() {
  const navigation = useAppNavigation();
  const household = useAppSelector(selectHousehold);
  const { currentWeekIndex, isCalendarWeekClosed } =
    useAppSelector(selectWeekStatus);
  const date = formatLongDate(getWeekStart(household, currentWeekIndex));

  return (
    <TabScreen
      hasInputs={false}
      header={
        <TabHeader
          title={t`Your reserve`}
          caption={
            isCalendarWeekClosed
              ? t`Next week, from ${date}`
              : t`Week of ${date}`
          }
          actions={
            <IconButton
              icon={Settings}
              label={t`Settings`}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      <ReadOnlyBanner />
      <DamageNotice />
      {household.isLivingOnReserve ? <LivingCards /> : <BuildingCards />}
    </TabScreen>
  );
}
