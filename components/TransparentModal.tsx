import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

type TransparentModalProps = PropsWithChildren<{
  /** The accessible name. */
  label: string;
  /** Runs on Android back. */
  onClose: () => void;
}>;

/** An edge-to-edge modal window that is open while it is mounted. */
export function TransparentModal({
  label,
  onClose,
  children,
}: TransparentModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
