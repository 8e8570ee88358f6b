import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ModalToastHost } from './toast/ToastHost';
import { TransparentModal } from './TransparentModal';

type SetNestedPanel = (panelProps: SheetPanelProps | null) => void;

const NestedPanelContext = createContext<SetNestedPanel | null>(null);

function SheetWindow(panelProps: SheetPanelProps) {
  const [nestedPanel, setNestedPanel] = useState<SheetPanelProps | null>(null);
  const { title, onClose } = nestedPanel ?? panelProps;
  return (
    <TransparentModal label={title} onClose={onClose}>
      <View aria-hidden={!!nestedPanel} collapsable={false} className="flex-1">
        <NestedPanelContext value={setNestedPanel}>
          <SheetPanel {...panelProps} />
        </NestedPanelContext>
      </View>
      {nestedPanel && (
        <View style={StyleSheet.absoluteFill}>
          <SheetPanel {...nestedPanel} />
        </View>
      )}
      <ModalToastHost />
    </TransparentModal>
  );
}

/**
 * A `SheetPanel` that needs no route. It is open while it is mounted. Inside another
 * `SheetModal` it shares that one's window, because iOS can leave the outer of two
 * nested modals presented when both close together.
 */
export function SheetModal(panelProps: SheetPanelProps) {
  const setNestedPanel = useContext(NestedPanelContext);
  useLayoutEffect(() => {
    setNestedPanel?.(panelProps);
    return () => setNestedPanel?.(null);
  }, [panelProps, setNestedPanel]);
  return setNestedPanel ? null : <SheetWindow {...panelProps} />;
}
