import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ModalToastHost } from './toast/ToastHost';
import { TransparentModal } from './TransparentModal';

/** A `SheetPanel` that needs no route. It is open while it is mounted. */
export function SheetModal(panelProps: SheetPanelProps) {
  return (
    <TransparentModal label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
      <ModalToastHost />
    </TransparentModal>
  );
}
