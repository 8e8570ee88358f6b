import { t } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import Sprout from 'lucide-react-native/icons/sprout';
import Wallet from 'lucide-react-native/icons/wallet';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectBudget,
  selectExtraStatus,
} from '../../store/selectors/shopping';
import { OverspendNotice } from './OverspendNotice';

function StatusNotice() {
  const navigation = useAppNavigation();
  const status = useAppSelector(selectExtraStatus);
  switch (status) {
    case 'available':
      return null;
    case 'goalReached':
      return (
        <Notice
          tone="primary"
          icon={Sprout}
          title={t`Everything you listed is stocked`}
          text={t`No extras needed. Your usual shopping keeps it fresh.`}
        />
      );
    case 'noGoal':
      return (
        <Notice
          tone="neutral"
          icon={Info}
          title={t`Nothing has a reserve goal yet`}
          text={t`An item gets one when it has a weekly use and keeps a reserve.`}
        />
      );
    case 'paused':
      return (
        <Notice
          tone="neutral"
          icon={Info}
          title={t`Extras are paused`}
          text={t`They start again when you stop living on your reserve.`}
        />
      );
    case 'zeroBudget':
      return (
        <Notice
          tone="neutral"
          icon={Wallet}
          title={t`No extra budget`}
          text={t`Even a little each week grows your reserve.`}
          action={{
            label: t`Set a budget`,
            onPress: () => navigation.navigate('HouseholdEditor'),
          }}
        />
      );
    case 'budgetSpent':
      return (
        <Notice
          tone="neutral"
          icon={Wallet}
          title={t`This week’s extra budget is used`}
          text={t`It’s been spent or put aside, and starts again next week.`}
        />
      );
  }
}

/** Says why less than the whole budget goes to the reserve. Renders nothing while all of it is available. */
export function ExtraStatusNotice() {
  const isExplainedByOverspend = useAppSelector(
    state =>
      selectExtraStatus(state) === 'budgetSpent' &&
      selectBudget(state).overspend > 0,
  );
  return (
    <>
      {!isExplainedByOverspend && <StatusNotice />}
      <OverspendNotice />
    </>
  );
}
