import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectWeekStatus } from '../../store/selectors/records';
import { selectNextStep } from './selectors';
import { useStepContent } from './useStepContent';

/** The suggested step. Closing is always offered: as the main action when it is that step, and quietly once the week is closed. */
export function WeekCard() {
  const navigation = useAppNavigation();
  const step = useFocusedSelector(selectNextStep);
  const { icon, tone, title, caption, action } = useStepContent(step);
  const isClosingDue = ['closeWeek', 'closeOverdueWeeks', 'eatRation'].includes(
    step,
  );
  const { isCalendarWeekClosed } = useAppSelector(selectWeekStatus);
  const openWeekVariant = isClosingDue ? 'primary' : 'secondary';
  const closeButton = (
    <Button
      label={isCalendarWeekClosed ? t`Close again` : t`Close week`}
      size="compact"
      variant={isCalendarWeekClosed ? 'text' : openWeekVariant}
      className="grow"
      onPress={() => navigation.navigate('CloseWeek')}
    />
  );

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-3">
        <View className="max-w-full grow-[100] flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="shrink">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </View>
        </View>
        {!action && closeButton}
      </View>
      {action && (
        <ButtonRow>
          {closeButton}
          <Button size="compact" {...action} />
        </ButtonRow>
      )}
    </Card>
  );
}
