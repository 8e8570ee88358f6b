import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { normalizeBarcode } from '../../domain/items/barcode';
import { findItemByBarcode } from '../../domain/items/itemOperations';
import { createItemPrefill } from '../../domain/items/productLookup';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { selectItems } from '../../store/selectors/records';
import { ScannerButton } from './ScannerButton';
import { ScannerLayout } from './ScannerLayout';
import { TypedBarcodeSheet } from './TypedBarcodeSheet';

const INSTRUCTIONS = {
  title: 'Hold the barcode inside the frame',
  text: 'New products are looked up on Open Food Facts.',
};

export function BarcodeCameraScreen({
  navigation,
  route,
}: ScreenProps<'BarcodeCamera'>) {
  const { camera, productLookup } = useServices();
  const items = useAppSelector(selectItems);
  const [isTyping, setIsTyping] = useState(false);

  // The camera reports a barcode on every frame, also while this screen closes.
  const [openBarcode, isLookingUp] = useBusyAction(async (barcode: string) => {
    if (!navigation.isFocused()) return;
    setIsTyping(false);
    const item = findItemByBarcode(items, barcode);
    if (item) return navigation.replace('ItemDetail', { itemId: item.id });

    const result = await productLookup.lookUpProduct(barcode);
    if (!navigation.isFocused()) return;
    const prefill = {
      ...(result.status === 'found' && createItemPrefill(result.product)),
      barcode,
    };
    navigation.replace('ItemEditor', {
      kind: route.params.kind,
      prefill,
      lookupStatus: result.status,
    });
  });

  const typeAction = {
    label: 'Type the barcode',
    onPress: () => setIsTyping(true),
  };

  return (
    <>
      <ScannerLayout
        title="Scan barcode"
        shape="barcode"
        isPaused={isTyping || isLookingUp}
        progressLabel={isLookingUp ? 'Looking it up…' : undefined}
        instructions={INSTRUCTIONS}
        manualActions={[typeAction]}
        controls={
          <ScannerButton
            {...typeAction}
            icon={Keyboard}
            disabled={isLookingUp}
          />
        }
        renderCamera={cameraProps => (
          <camera.BarcodeScannerView
            {...cameraProps}
            onScan={({ code, format }) =>
              openBarcode(normalizeBarcode(code, format))
            }
          />
        )}
      />
      {isTyping && (
        <TypedBarcodeSheet
          onSubmit={openBarcode}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
