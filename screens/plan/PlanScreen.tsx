import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { LoadingState } from '../../components/LoadingState';
import { TARGET_MONTHS } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectHousehold } from '../../store/selectors/records';
import { BudgetPlanner } from './BudgetPlanner';
import { UNDATED_HEADLINES } from '../common/forecast/forecastText';
import { PlanLayout } from './PlanLayout';
import { useForecast } from '../common/forecast/useForecast';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const { targetMonths } = useAppSelector(selectHousehold);
  const forecast = useForecast();

  if (!forecast) {
    return (
      <PlanLayout>
        <LoadingState label="Working out your plan" />
      </PlanLayout>
    );
  }

  switch (forecast.status) {
    case 'noGoal':
      return (
        <PlanLayout>
          <EmptyView
            title="Nothing to plan yet"
            text="An item gets a goal once it has a weekly use and keeps a reserve."
          >
            <Button
              label="Go to your food"
              onPress={() => navigation.popTo('Tabs', { screen: 'Food' })}
            />
          </EmptyView>
        </PlanLayout>
      );
    case 'noPrices':
      return (
        <PlanLayout>
          <EmptyView
            title={UNDATED_HEADLINES.noPrices}
            text="Everything still below its goal needs a price. A rough one is fine."
          />
        </PlanLayout>
      );
    case 'goalReached':
      return (
        <PlanLayout>
          <EmptyView
            illustration={<JarShelf />}
            title={UNDATED_HEADLINES.goalReached}
            text={`Your ${targetMonths}-month reserve is complete. Keep shopping each week and swapping old for new, so it stays fresh.`}
          >
            {targetMonths !== TARGET_MONTHS.at(-1) && (
              <Button
                variant="secondary"
                label="Choose a longer goal"
                onPress={() => navigation.navigate('HouseholdEditor')}
              />
            )}
          </EmptyView>
        </PlanLayout>
      );
    default:
      return <BudgetPlanner current={forecast} />;
  }
}
