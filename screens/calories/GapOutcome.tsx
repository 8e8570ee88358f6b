import { View } from 'react-native';
import { Text } from '../../components/Text';
import { sumStapleCosts } from '../../domain/nutrition/staplePlan';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatLongMonth } from '../../i18n/dates';
import { formatBudget, formatCount } from '../../i18n/numbers';
import { selectHousehold } from '../../store/selectors/records';
import { useShopDate } from '../common/forecast/useShopDate';
import type { StapleChoices } from './useStapleChoices';

/** The cost and the goal date. They stay in view above the button while prices are typed. */
export function GapOutcome({ choices }: { choices: StapleChoices }) {
  const { plan, unpricedCount, forecast } = choices;
  const { currency, weeklyExtraBudget } = useAppSelector(selectHousehold);
  const getShopDate = useShopDate();

  function describeCost(): string {
    if (plan.lines.length === 0) return 'Choose some staples';
    if (unpricedCount > 0) {
      return `Add ${formatCount(unpricedCount, 'rough price')}`;
    }
    const cost = Math.ceil(sumStapleCosts(plan.lines));
    return `About ${formatBudget(cost, currency)} in all`;
  }

  function describeDate(): string {
    if (plan.lines.length === 0 || unpricedCount > 0) {
      return 'Then you’ll see the cost and your new date';
    }
    const budget = formatBudget(weeklyExtraBudget, currency);
    switch (forecast?.status) {
      case 'onTrack':
        return `Goal date ${formatLongMonth(getShopDate(forecast.weekCount ?? 0))}, at ${budget} a week`;
      case 'beyondLimit':
        return `More than ten years at ${budget} a week`;
      case 'noBudget':
        return 'Set a weekly budget to see your date';
      case 'noPrices':
        return 'Add prices to your other foods to see your date';
      default:
        return 'Working out your date…';
    }
  }

  return (
    <View accessible className="items-center">
      <Text variant="bodyStrong" className="text-center">
        {describeCost()}
      </Text>
      <Text variant="caption" color="textSecondary" className="text-center">
        {describeDate()}
      </Text>
    </View>
  );
}
