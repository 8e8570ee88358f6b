import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { CheckMark } from '../../components/Checkbox';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { Forecast } from '../../domain/reserve/forecast';
import { formatLongMonth } from '../../i18n/dates';
import {
  findFoodGoalShopNumber,
  findMilestones,
} from '../../domain/reserve/plan';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinLabels } from '../../i18n/lists';
import { selectHousehold } from '../../store/selectors/records';
import { useShopDate } from '../common/forecast/useShopDate';

function MilestoneRow({
  title,
  shopNumber,
}: {
  title: string;
  shopNumber: number;
}) {
  const getShopDate = useShopDate();
  const isReached = shopNumber === 0;
  const status = isReached
    ? t`Reached`
    : formatLongMonth(getShopDate(shopNumber));
  return (
    <ListRow
      accessible
      role="group"
      aria-label={joinLabels([title, status])}
      title={title}
      leading={<CheckMark checked={isReached} />}
      trailing={
        <Text variant="caption" color="textSecondary">
          {status}
        </Text>
      }
    />
  );
}

export function Milestones({ forecast }: { forecast: Forecast }) {
  const household = useAppSelector(selectHousehold);
  const milestones = findMilestones(forecast, household);
  const foodGoalShopNumber = findFoodGoalShopNumber(forecast);
  if (milestones.length === 0 && forecast.weekCount === null) return null;
  return (
    <View>
      <SectionTitle title={t`On the way`} className="pt-1" />
      {milestones.map(({ monthCount, shopNumber }) => (
        <MilestoneRow
          key={monthCount}
          title={plural(monthCount, {
            one: `# month of your listed foods`,
            other: `# months of your listed foods`,
          })}
          shopNumber={shopNumber}
        />
      ))}
      {foodGoalShopNumber !== null && (
        <MilestoneRow
          title={t`Listed foods at their goals`}
          shopNumber={foodGoalShopNumber}
        />
      )}
      {forecast.weekCount !== null && (
        <MilestoneRow
          title={
            foodGoalShopNumber === null
              ? t`Everything at its goal`
              : t`Everything else too`
          }
          shopNumber={forecast.weekCount}
        />
      )}
    </View>
  );
}
