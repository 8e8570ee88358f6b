import { t } from '@lingui/core/macro';
import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from '../components/dialog/useDialog';
import { useAppNavigation } from './useAppNavigation';

/**
 * Asks before a screen with unsaved edits closes by any route: its back button,
 * a swipe or Android back. Returns a function that leaves without asking, for
 * use after a save; it runs `navigate`, which defaults to going back.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean) {
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const canLeave =
      isLeaving.current ||
      (await dialog.confirm({
        title: t`Discard your changes?`,
        message: t`What you entered here hasn’t been saved.`,
        confirmLabel: t`Discard`,
        cancelLabel: t`Keep editing`,
        destructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate: () => void = navigation.goBack) {
    isLeaving.current = true;
    navigate();
  };
}
