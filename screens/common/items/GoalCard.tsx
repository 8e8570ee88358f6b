import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ItemIcon } from '../../../components/ItemIcon';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { multiplyDecimal } from '../../../domain/common/decimal';
import {
  formatBudget,
  formatPercent,
  formatQuantityPair,
} from '../../../i18n/numbers';
import {
  countPacksToGoal,
  getCoverage,
  getReserveGoal,
  isGoalLimitedByShelfLife,
} from '../../../domain/reserve/goal';
import type { Household } from '../../../domain/household/household';
import {
  hasPrice,
  type Item,
  type ItemInput,
} from '../../../domain/items/item';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectHousehold } from '../../../store/selectors/records';

type GoalCardItem = ItemInput & Partial<Pick<Item, 'goalCorrections'>>;

function describeRemainder(item: GoalCardItem, household: Household): string {
  const packCount = countPacksToGoal(item, household);
  if (packCount === 0) return t`Goal reached`;

  if (!hasPrice(item)) {
    return plural(packCount, {
      one: '# more pack, no price yet',
      other: '# more packs, no price yet',
    });
  }
  const cost = formatBudget(
    multiplyDecimal(item.packPrice, packCount),
    household.currency,
  );
  return plural(packCount, {
    one: `# more pack, about ${cost}`,
    other: `# more packs, about ${cost}`,
  });
}

function describeGoal(item: GoalCardItem, household: Household) {
  const goal = getReserveGoal(item, household);
  if (goal > 0) {
    const [reserveText, goalText] = formatQuantityPair(
      item.reserveQty,
      goal,
      item.unit,
    );
    return {
      title: t`${{ quantity: reserveText }} of ${{ goal: goalText }} in reserve`,
      caption: describeRemainder(item, household),
    };
  }
  if (item.isLongTerm) {
    return {
      title: t`Long-term storage`,
      caption: t`Set a goal to build it up with your extra budget`,
    };
  }
  if (!item.keepsReserve) {
    return { title: t`No reserve`, caption: t`Bought as you need it` };
  }
  return item.weeklyUse === 0
    ? { title: t`No goal yet`, caption: t`The weekly use sets the goal` }
    : { title: t`No goal`, caption: t`It doesn’t keep long enough to store` };
}

/** An item's progress to its goal and the cost left, or the reason that it has no goal. */
export function GoalCard({ item }: { item: GoalCardItem }) {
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
            label={t`Reserve goal`}
            animationKey="goal"
          />
        )}
      </ListRow>
      {coverage !== null && isGoalLimitedByShelfLife(item, household) && (
        <View className="border-t border-border py-2.5">
          <Text
            variant="caption"
            color="textSecondary"
          >{t`Its shelf life limits the goal to what you’ll use in time.`}</Text>
        </View>
      )}
    </Card>
  );
}
