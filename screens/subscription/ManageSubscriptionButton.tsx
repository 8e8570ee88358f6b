import { t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import { useSubscriptionManagement } from '../common/subscription/useSubscriptionManagement';

export function ManageSubscriptionButton() {
  const [openManagement, isOpening] = useSubscriptionManagement();
  return (
    <Button
      label={t`Manage subscription`}
      busy={isOpening}
      onPress={openManagement}
    />
  );
}
