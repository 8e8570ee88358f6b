import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';

/**
 * Reads the permission when the screen gains focus and when the app returns
 * from the system settings. `hasRequested` must be false until the first
 * request has been answered, because Android reports `denied` before it.
 */
export function useIsNotificationDenied(hasRequested: boolean): boolean {
  const { reminders } = useServices();
  const isFocused = useIsFocused();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!hasRequested || !isFocused) return;
    const readPermission = () =>
      void reminders.getPermissionStatus().then(
        status => setIsDenied(status === 'denied'),
        (error: unknown) =>
          console.warn('Reading the notification permission failed', error),
      );
    readPermission();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [hasRequested, isFocused, reminders]);

  return hasRequested && isDenied;
}
