import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../components/Notice';

export function ReadFailureNotice({ onRetry }: { onRetry: () => void }) {
  return (
    <Notice
      announced
      tone="danger"
      icon={TriangleAlert}
      title="Your history couldn’t be read"
      text="Nothing has been changed."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
