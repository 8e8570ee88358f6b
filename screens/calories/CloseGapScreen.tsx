import { t } from '@lingui/core/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wheat from 'lucide-react-native/icons/wheat';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import { hasPrice } from '../../domain/items/item';
import { isOutlasted } from '../../domain/nutrition/staplePlan';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { selectCalorieSummary } from '../../store/selectors/calories';
import { BalanceRows } from './BalanceRows';
import { GapHero } from './GapHero';
import { GapOutcome } from './GapOutcome';
import { StapleRow } from './StapleRow';
import { useStapleChoices } from './useStapleChoices';

export function CloseGapScreen({ navigation }: ScreenProps<'CloseGap'>) {
  const actions = useActions();
  const toast = useToast();
  const [summary] = useState(useAppSelector(selectCalorieSummary));
  const choices = useStapleChoices();
  const { plan, rows, forecast } = choices;
  const leaveScreen = useDiscardGuard(choices.hasTypedPrices);
  const [isPriceRequired, setIsPriceRequired] = useState(false);

  const [adoptPlan, isSaving] = useBusyAction(async () => {
    setIsPriceRequired(true);
    const unpricedLine = plan.lines.find(line => !hasPrice(line.item));
    if (unpricedLine) {
      toast.showError(
        t`Add a rough price for ${{ name: unpricedLine.item.name }}`,
      );
      return;
    }
    if (!(await actions.adoptStaples(plan.lines.map(line => line.item))))
      return;
    toast.showSuccess(t`Added. Your weekly lists will buy them`);
    leaveScreen();
  });

  const outlastedLine = plan.lines.find(line =>
    isOutlasted(line.item, forecast?.weekCount ?? 0),
  );

  return (
    <StackScreen
      header={
        <StackHeader title={t`Close the gap`} onBack={navigation.goBack} />
      }
      footer={
        <>
          <GapOutcome choices={choices} />
          <Button
            label={t`Add to my plan`}
            busy={isSaving}
            disabled={plan.lines.length === 0}
            onPress={adoptPlan}
          />
        </>
      }
    >
      <GapHero summary={summary} plan={plan} />
      {plan.days < summary.targetDays && (
        <Notice
          tone="warning"
          icon={Wheat}
          text={t`Choose a grain or beans as well, to reach your goal.`}
        />
      )}
      {outlastedLine && (
        <Notice
          tone="warning"
          icon={Hourglass}
          text={t`${{ name: outlastedLine.item.name }} would pass its date before your plan is complete. Leave it out, or plan to replace it.`}
        />
      )}
      <View>
        <SectionTitle
          title={t`Uncheck what you wouldn’t eat`}
          className="pt-1"
        />
        {rows.map(row => (
          <StapleRow
            key={row.key}
            row={row}
            isPriceRequired={isPriceRequired}
          />
        ))}
      </View>
      {plan.lines.length > 0 && <BalanceRows nutrients={plan.total} />}
    </StackScreen>
  );
}
