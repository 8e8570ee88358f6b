import { Button } from '../../components/Button';
import { useToast } from '../../components/toast/useToast';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import { STORE_NAME } from './storeName';

export function ManageSubscriptionButton() {
  const { billing } = useServices();
  const { showError } = useToast();
  const [openManagement, isOpening] = useBusyAction(() =>
    billing
      .openSubscriptionManagement()
      .catch(() =>
        showError(
          `Can’t reach ${STORE_NAME}. Check your connection, then try again.`,
        ),
      ),
  );
  return (
    <Button
      label="Manage subscription"
      busy={isOpening}
      onPress={openManagement}
    />
  );
}
