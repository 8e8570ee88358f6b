import { useToast } from '../../../components/toast/useToast';
import type { EmergencyItem } from '../../../domain/emergency/emergency';
import { formatNumber } from '../../../i18n/numbers';
import { useActions } from '../../../hooks/useActions';

/** Returns a function that removes one unit of an entry and offers Undo. */
export function useConsumeUnit() {
  const actions = useActions();
  const toast = useToast();

  return async function consumeUnit(entry: EmergencyItem) {
    const { id, name, units } = entry;
    if (!(await actions.consumeEmergencyUnit(id))) return;
    const isDeleted = units === 1;
    const restoreUnit = () =>
      isDeleted
        ? actions.restoreEmergencyItem(entry)
        : actions.updateEmergencyItem(id, { units });
    toast.showSuccess(
      isDeleted
        ? `Used the last of ${name}`
        : `${name}: ${formatNumber(units - 1)} left`,
      { label: 'Undo', onPress: () => void restoreUnit() },
    );
  };
}
