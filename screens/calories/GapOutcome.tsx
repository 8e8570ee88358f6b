import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { sumStapleCosts } from '../../domain/nutrition/staplePlan';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatLongMonth } from '../../i18n/dates';
import { formatBudget } from '../../i18n/numbers';
import { selectHousehold } from '../../store/selectors/records';
import { useShopDate } from '../common/forecast/useShopDate';
import type { StapleChoices } from './useStapleChoices';

/** The cost and the goal date. They stay in view above the button while prices are typed. */
export function GapOutcome({ choices }: { choices: StapleChoices }) {
  const { plan, unpricedCount, forecast } = choices;
  const { currency, weeklyExtraBudget } = useAppSelector(selectHousehold);
  const getShopDate = useShopDate();

  function describeCost(): string {
    if (plan.lines.length === 0) return t`Choose some staples`;
    if (unpricedCount > 0) {
      return plural(unpricedCount, {
        one: `Add # rough price`,
        other: `Add # rough prices`,
      });
    }
    const cost = Math.ceil(sumStapleCosts(plan.lines));
    return t`About ${{ amount: formatBudget(cost, currency) }} in all`;
  }

  function describeDate(): string {
    if (plan.lines.length === 0 || unpricedCount > 0) {
      return t`Then you’ll see the cost and your new date`;
    }
    const amount = formatBudget(weeklyExtraBudget, currency);
    switch (forecast?.status) {
      case 'onTrack':
        return t`Goal date ${{ month: formatLongMonth(getShopDate(forecast.weekCount ?? 0)) }}, at ${amount} a week`;
      case 'beyondLimit':
        return t`More than ten years at ${amount} a week`;
      case 'noBudget':
        return t`Set a weekly budget to see your date`;
      case 'noPrices':
        return t`Add prices to your other foods to see your date`;
      default:
        return t`Working out your date…`;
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
