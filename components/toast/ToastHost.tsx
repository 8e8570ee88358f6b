import { Fragment, useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { Toast } from './Toast';
import { useToastStore } from './toastStore';
import { TouchBlocker } from './TouchBlocker';

/** Returns what the host with `modalHostId` renders, which is null unless it is topmost. The root host has no id. */
function useHostedContent(modalHostId?: string) {
  const store = useToastStore();
  const isTopmost = useStore(
    store,
    ({ modalHostIds }) => modalHostIds.at(-1) === modalHostId,
  );
  const toast = useStore(store, state => state.toast);
  const isTouchBlocked = useStore(store, state => state.isTouchBlocked);
  if (!isTopmost || (!toast && !isTouchBlocked)) return null;

  // The blocker comes last, so that it also covers the toast's action.
  return (
    <Fragment key={toast?.id}>
      {toast && <Toast toast={toast} />}
      {isTouchBlocked && <TouchBlocker />}
    </Fragment>
  );
}

export function RootToastHost() {
  const content = useHostedContent();
  if (!content || Platform.OS !== 'ios') return content;

  // iOS presents modal routes above the root view. The overlay attaches to the window when it mounts.
  return (
    <FullWindowOverlay
      key={content.key}
      unstable_accessibilityContainerViewIsModal={false}
    >
      {content}
    </FullWindowOverlay>
  );
}

/** Shows toasts inside a `Modal`, which on Android is a separate window above the root host. */
export function ModalToastHost() {
  const store = useToastStore();
  const hostId = useId();
  const content = useHostedContent(hostId);

  useLayoutEffect(() => {
    store.setState(({ modalHostIds }) => ({
      modalHostIds: [...modalHostIds, hostId],
    }));
    return () =>
      store.setState(({ modalHostIds }) => ({
        modalHostIds: modalHostIds.filter(id => id !== hostId),
      }));
  }, [store, hostId]);

  return content;
}
