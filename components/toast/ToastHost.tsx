import { useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { Toast } from './Toast';
import { useToastStore } from './toastStore';

/** Returns the current toast when the host with `modalHostId` is topmost. The root host has no id. */
function useHostedToast(modalHostId?: string) {
  return useStore(useToastStore(), ({ toast, modalHostIds }) =>
    modalHostIds.at(-1) === modalHostId ? toast : null,
  );
}

export function RootToastHost() {
  const toast = useHostedToast();
  if (!toast) return null;
  if (Platform.OS !== 'ios') return <Toast key={toast.id} toast={toast} />;

  // iOS presents modal routes above the root view. The overlay attaches to the window when it mounts.
  return (
    <FullWindowOverlay
      key={toast.id}
      unstable_accessibilityContainerViewIsModal={false}
    >
      <Toast toast={toast} />
    </FullWindowOverlay>
  );
}

/** Shows toasts inside a `Modal`, which on Android is a separate window above the root host. */
export function ModalToastHost() {
  const store = useToastStore();
  const hostId = useId();
  const toast = useHostedToast(hostId);

  useEffect(() => {
    store.setState(({ modalHostIds }) => ({
      modalHostIds: [...modalHostIds, hostId],
    }));
    return () =>
      store.setState(({ modalHostIds }) => ({
        modalHostIds: modalHostIds.filter(id => id !== hostId),
      }));
  }, [store, hostId]);

  return toast && <Toast key={toast.id} toast={toast} />;
}
