import { useToast } from '../../../components/toast/useToast';
import { useActions } from '../../../hooks/useActions';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { getStoreUnreachableMessage } from './storeName';

/** Returns a press handler that asks the store for the entitlement again, and whether it is running. */
export function useEntitlementRetry() {
  const { refreshEntitlement } = useActions();
  const { showError } = useToast();
  return useBusyAction(async () => {
    if (!(await refreshEntitlement())) showError(getStoreUnreachableMessage());
  });
}
