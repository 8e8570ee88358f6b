import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ItemIcon } from '../../../components/ItemIcon';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { multiplyDecimal } from '../../../domain/common/decimal';
import {
  formatBudget,
  formatNumber,
  formatPercent,
  formatQuantityPair,
  inflectNoun,
} from '../../../i18n/numbers';
import {
  countPacksToGoal,
  getCoverage,
  getReserveGoal,
  isGoalLimitedByShelfLife,
} from '../../../domain/reserve/goal';
import type { Household } from '../../../domain/household/household';
import { hasPrice, type ItemInput } from '../../../domain/items/item';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectHousehold } from '../../../store/selectors/records';

function describeRemainder(item: ItemInput, household: Household): string {
  const packCount = countPacksToGoal(item, household);
  if (packCount === 0) return 'Goal reached';
  const packText = `${formatNumber(packCount)} more ${inflectNoun(packCount, 'pack')}`;
  if (!hasPrice(item)) return `${packText}, no price yet`;
  const cost = multiplyDecimal(item.packPrice, packCount);
  return `${packText}, about ${formatBudget(cost, household.currency)}`;
}

function describeGoal(item: ItemInput, household: Household) {
  const goal = getReserveGoal(item, household);
  if (goal > 0) {
    const [reserveText, goalText] = formatQuantityPair(
      item.reserveQty,
      goal,
      item.unit,
    );
    return {
      title: `${reserveText} of ${goalText} in reserve`,
      caption: describeRemainder(item, household),
    };
  }
  if (item.isLongTerm) {
    return {
      title: 'Long-term storage',
      caption: 'Set a goal to build it up with your extra budget',
    };
  }
  if (!item.keepsReserve) {
    return { title: 'No reserve', caption: 'Bought as you need it' };
  }
  return item.weeklyUse === 0
    ? { title: 'No goal yet', caption: 'The weekly use sets the goal' }
    : { title: 'No goal', caption: 'It doesn’t keep long enough to store' };
}

/** An item's progress to its goal and the cost left, or the reason that it has no goal. */
export function GoalCard({ item }: { item: ItemInput }) {
  const household = useAppSelector(selectHousehold);
  const coverage = getCoverage(item, household);
  return (
    <Card padded={false} className="px-4 py-1">
      <ListRow
        {...describeGoal(item, household)}
        leading={<ItemIcon item={item} />}
        value={coverage === null ? undefined : formatPercent(coverage)}
        valueColor="primary"
        divider={false}
      >
        {coverage !== null && (
          <ProgressBar
            progress={coverage}
            label="Reserve goal"
            animationKey="goal"
          />
        )}
      </ListRow>
      {coverage !== null && isGoalLimitedByShelfLife(item, household) && (
        <View className="border-t border-border py-2.5">
          <Text variant="caption" color="textSecondary">
            Its shelf life limits the goal to what you’ll use in time.
          </Text>
        </View>
      )}
    </Card>
  );
}
