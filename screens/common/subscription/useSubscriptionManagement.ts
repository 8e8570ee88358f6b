import { useToast } from '../../../components/toast/useToast';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useServices } from '../../../hooks/useServices';
import { getStoreUnreachableMessage } from './storeName';

/** Returns a press handler that opens the store's subscription page, and whether it is running. */
export function useSubscriptionManagement() {
  const { billing } = useServices();
  const { showError } = useToast();
  return useBusyAction(() =>
    billing
      .openSubscriptionManagement()
      .catch(() => showError(getStoreUnreachableMessage())),
  );
}
