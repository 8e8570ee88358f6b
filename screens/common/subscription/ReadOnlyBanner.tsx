import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../../../components/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectIsReadOnly } from '../../../store/selectors/records';

/** Renders nothing while the app is editable. */
export function ReadOnlyBanner({ className }: { className?: string }) {
  const navigation = useAppNavigation();
  const isReadOnly = useAppSelector(selectIsReadOnly);
  if (!isReadOnly) return null;
  return (
    <Notice
      tone="neutral"
      icon={Lock}
      title="Read-only for now"
      text="Everything is still here to view and export."
      action={{
        label: 'Subscribe',
        onPress: () => navigation.navigate('Paywall'),
      }}
      className={className}
    />
  );
}
