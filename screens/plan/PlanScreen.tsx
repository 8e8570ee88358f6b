import { t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { LoadingState } from '../../components/LoadingState';
import type { ScreenProps } from '../../navigation/routes';
import { BudgetPlanner } from './BudgetPlanner';
import { UNDATED_HEADLINES } from '../common/forecast/forecastText';
import { FinishedPlan } from './FinishedPlan';
import { PlanLayout } from './PlanLayout';
import { useForecast } from '../common/forecast/useForecast';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const forecast = useForecast();

  if (!forecast) {
    return (
      <PlanLayout>
        <LoadingState label={t`Working out your plan`} />
      </PlanLayout>
    );
  }

  switch (forecast.status) {
    case 'noGoal':
      return (
        <PlanLayout>
          <EmptyView
            title={t`Nothing to plan yet`}
            text={t`An item gets a goal once it has a weekly use and keeps a reserve, or when you set a long-term goal.`}
          >
            <Button
              label={t`Go to your food`}
              onPress={() => navigation.popTo('Tabs', { screen: 'Food' })}
            />
          </EmptyView>
        </PlanLayout>
      );
    case 'noPrices':
      return (
        <PlanLayout>
          <EmptyView
            title={t(UNDATED_HEADLINES.noPrices)}
            text={t`Your date depends on the items below. A rough price is fine.`}
          />
        </PlanLayout>
      );
    case 'goalReached':
      return (
        <PlanLayout>
          <FinishedPlan />
        </PlanLayout>
      );
    default:
      return <BudgetPlanner current={forecast} />;
  }
}
