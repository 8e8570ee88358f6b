import { plural, t } from '@lingui/core/macro';
import { useToast } from '../../../components/toast/useToast';
import type { EmergencyItem } from '../../../domain/emergency/emergency';
import { useActions } from '../../../hooks/useActions';
import { createUndoAction } from '../createUndoAction';

/** Returns a function that removes one unit of an entry and offers Undo. */
export function useConsumeUnit() {
  const actions = useActions();
  const toast = useToast();

  return async function consumeUnit(entry: EmergencyItem) {
    const { id, name, units } = entry;
    if (!(await actions.consumeEmergencyUnit(id))) return;
    const remainingCount = units - 1;
    const isDeleted = remainingCount === 0;
    const restoreUnit = () =>
      isDeleted
        ? actions.restoreEmergencyItem(entry)
        : actions.updateEmergencyItem(id, { units });
    toast.showSuccess(
      isDeleted
        ? t`Used the last of ${name}`
        : plural(remainingCount, {
            one: `${name}: # left`,
            other: `${name}: # left`,
          }),
      createUndoAction(restoreUnit),
    );
  };
}
