import { t } from '@lingui/core/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { Notice } from '../../components/Notice';
import { TabScreen } from '../../components/Screen';
import { formatBudget } from '../../i18n/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import {
  selectCurrency,
  selectWeekStatus,
} from '../../store/selectors/records';
import { useIsLargeText, useIsShortWindow } from '../../theme/layout';
import { describeOverdueWeeks } from '../common/weeks/catchUpText';
import { ReadOnlyBanner } from '../common/subscription/ReadOnlyBanner';
import { ExtraStatusNotice } from './ExtraStatusNotice';
import { ScanReceiptRow } from './ScanReceiptRow';
import {
  selectExtraStatus,
  selectIsPutAwayPending,
  selectAvailableBudget,
} from '../../store/selectors/shopping';
import { ShoppingHeader } from './ShoppingHeader';
import { useGenerateList } from './useGenerateList';

export function NoListView() {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const currency = useAppSelector(selectCurrency);
  const budget = useAppSelector(selectAvailableBudget);
  const extraStatus = useAppSelector(selectExtraStatus);
  const isPutAwayPending = useAppSelector(selectIsPutAwayPending);
  const { overdueWeekCount, isCalendarWeekClosed } =
    useAppSelector(selectWeekStatus);
  const generateList = useGenerateList();
  const [runGenerateList] = useBusyAction(generateList);

  const amount = formatBudget(budget, currency);

  return (
    <TabScreen
      hasInputs={false}
      header={<ShoppingHeader />}
      footer={
        <ScanReceiptRow prepareList={generateList}>
          <Button label={t`Generate list`} onPress={runGenerateList} />
        </ScanReceiptRow>
      }
    >
      <ReadOnlyBanner />
      {isPutAwayPending && (
        <Notice
          tone="accent"
          icon={PackageOpen}
          title={t`Your last purchases aren’t put away`}
          action={{
            label: t`Put away`,
            onPress: () => navigation.navigate('PutAway'),
          }}
        />
      )}
      {overdueWeekCount > 0 && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          title={describeOverdueWeeks(overdueWeekCount)}
          text={t`Catch up first, so your list knows what’s been eaten.`}
          action={{
            label: t({
              message: 'Review',
              context: 'open the weeks that are not closed',
            }),
            onPress: () => navigation.navigate('CloseWeek'),
          }}
        />
      )}
      <ExtraStatusNotice />
      <View className="grow justify-center">
        <EmptyView
          illustration={
            isLargeText ? null : (
              <JarShelf width={isShortWindow ? 120 : undefined} />
            )
          }
          title={
            isCalendarWeekClosed
              ? t`Ready for next week’s shopping?`
              : t`Ready for this week’s shopping?`
          }
          text={
            extraStatus === 'available'
              ? t`Putby lists the usual things you’re running low on, then spends ${amount} on whatever is furthest from its reserve goal.`
              : t`Putby lists the usual things you’re running low on.`
          }
        />
      </View>
    </TabScreen>
  );
}
