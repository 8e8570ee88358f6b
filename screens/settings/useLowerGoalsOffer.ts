import { t } from '@lingui/core/macro';
import { useDialog } from '../../components/dialog/useDialog';
import type { Household } from '../../domain/household/household';
import { planLowerGoals } from '../../domain/nutrition/staplePlan';
import { useAppEnvironment } from '../../hooks/AppContext';
import { selectHousehold, selectItems } from '../../store/selectors/records';

/** Returns a function that offers to lower the goals of staples that were planned for `previousHousehold`. */
export function useLowerGoalsOffer() {
  const { store } = useAppEnvironment();
  const dialog = useDialog();

  return async function offerLowerGoals(previousHousehold: Household) {
    const state = store.getState();
    const updates = planLowerGoals(
      { items: selectItems(state), household: selectHousehold(state) },
      previousHousehold,
    );
    if (updates.length === 0) return;
    const isConfirmed = await dialog.confirm({
      title: t`Lower your long-term goals too?`,
      message: t`You now need less food, so your lists can buy fewer staples. What you have stored stays.`,
      confirmLabel: t`Lower the goals`,
      cancelLabel: t`Keep as it is`,
    });
    if (isConfirmed) await store.actions.updateItems(updates);
  };
}
