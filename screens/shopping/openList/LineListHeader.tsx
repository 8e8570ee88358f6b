import { t } from '@lingui/core/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { JarShelf } from '../../../components/JarShelf';
import { Notice } from '../../../components/Notice';
import { formatBudget } from '../../../i18n/numbers';
import { isListOutdated } from '../../../domain/shopping/listOperations';
import { useActions } from '../../../hooks/useActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import type { AppState } from '../../../store/AppState';
import {
  selectCurrency,
  selectRecords,
} from '../../../store/selectors/records';
import { useIsLargeText } from '../../../theme/layout';
import { ReadOnlyBanner } from '../../common/subscription/ReadOnlyBanner';
import { AppliedReceipts } from '../AppliedReceipts';
import { ExtraStatusNotice } from '../ExtraStatusNotice';
import { ScanPacksButton } from '../ScanPacksButton';
import {
  selectExtraStatus,
  selectIsListFromEarlierWeek,
  selectLineCount,
  selectAvailableBudget,
  selectBudgetUse,
  selectSavingsTarget,
} from '../../../store/selectors/shopping';
import { BudgetCard } from './BudgetCard';
import { ListTotal } from './ListTotal';
import { useDiscardList } from './useDiscardList';

const selectHasBudgetFigures = (state: AppState) =>
  (selectExtraStatus(state) === 'available' &&
    selectAvailableBudget(state) > 0) ||
  selectBudgetUse(state).usedBudget > 0;

function NothingToBuy() {
  const currency = useAppSelector(selectCurrency);
  const budget = useAppSelector(selectAvailableBudget);
  const savingsTarget = useAppSelector(selectSavingsTarget);
  return (
    <EmptyView
      illustration={<JarShelf width={180} />}
      title={t`Nothing to buy`}
      text={
        savingsTarget && budget > 0
          ? t`Whatever is left of this week’s ${{ amount: formatBudget(budget, currency) }} is put aside for ${{ itemName: savingsTarget.name }} when you close the week.`
          : t`Tap + to add something, or confirm the list and you’re done for now.`
      }
    />
  );
}

export function LineListHeader() {
  const { updateList } = useActions();
  const navigation = useAppNavigation();
  const discardList = useDiscardList();
  const isLargeText = useIsLargeText();
  const hasLines = useAppSelector(state => selectLineCount(state) > 0);
  const hasBudgetFigures = useAppSelector(selectHasBudgetFigures);
  const isFromEarlierWeek = useAppSelector(selectIsListFromEarlierWeek);
  const isOutdated = useAppSelector(state =>
    isListOutdated(selectRecords(state)),
  );

  return (
    <View className="gap-3 pt-1">
      <ReadOnlyBanner />
      {isFromEarlierWeek && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          title={t`This list is from an earlier week`}
          text={t`Confirm what you bought, or start again for this week.`}
          action={{ label: t`Start again`, onPress: discardList }}
        />
      )}
      {isOutdated && !isFromEarlierWeek && (
        <Notice
          tone="warning"
          icon={RefreshCw}
          title={t`Things have changed`}
          text={t`Updating keeps your check marks and amounts.`}
          action={{ label: t`Update list`, onPress: () => void updateList() }}
        />
      )}
      {hasBudgetFigures ? <BudgetCard /> : <ExtraStatusNotice />}
      <AppliedReceipts />
      {hasLines && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Button
              variant="secondary"
              size="compact"
              icon={ShoppingCart}
              label={t`In the store`}
              onPress={() => navigation.navigate('InShop')}
            />
          </View>
          <ScanPacksButton />
        </View>
      )}
      {!hasLines && <NothingToBuy />}
      {hasLines && isLargeText && <ListTotal />}
    </View>
  );
}
