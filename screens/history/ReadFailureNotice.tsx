import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../components/Notice';

export function ReadFailureNotice({ onRetry }: { onRetry: () => void }) {
  return (
    <Notice
      announced
      tone="danger"
      icon={TriangleAlert}
      title={t`Your history couldn’t be read`}
      text={t`Nothing has been changed.`}
      action={{ label: t`Try again`, onPress: onRetry }}
    />
  );
}
