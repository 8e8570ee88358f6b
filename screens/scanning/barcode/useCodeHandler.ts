import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScannedCode } from '../../../domain/items/barcode';
import { findItemByBarcode } from '../../../domain/items/itemOperations';
import { useAppEnvironment } from '../../../hooks/AppContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import type { ScreenProps } from '../../../navigation/routes';
import { selectItems } from '../../../store/selectors/records';
import { lookUpCode, type UnknownCode } from './lookUpCode';
import type { ScanTarget } from './useScanTally';

/**
 * Routes each code. With a `target`, a known code is recorded and an unknown one
 * is held in `unknownCode`. Without one, the item or its editor replaces the screen.
 */
export function useCodeHandler(
  { navigation, route }: ScreenProps<'BarcodeCamera'>,
  target: ScanTarget | null,
  recordScan: (code: ScannedCode, target: ScanTarget) => Promise<void>,
) {
  const { services, store } = useAppEnvironment();
  const [unknownCode, setUnknownCode] = useState<UnknownCode | null>(null);
  const editedCode = useRef<{ code: ScannedCode; itemCount: number }>(null);
  const readItems = () => selectItems(store.getState());

  const getEditorParams = ({ code, prefill, lookupStatus }: UnknownCode) => ({
    kind: route.params.kind,
    prefill,
    lookupStatus,
    bestBefore: code.bestBefore,
  });

  function createItem(unknown: UnknownCode) {
    editedCode.current = { code: unknown.code, itemCount: readItems().length };
    setUnknownCode(null);
    navigation.navigate('ItemEditor', getEditorParams(unknown));
  }

  const [lookUpUnknownCode, isLookingUp] = useBusyAction(
    async (code: ScannedCode) => {
      const result = await lookUpCode(services.productLookup, code);
      if (!navigation.isFocused()) return;
      if (!target) navigation.replace('ItemEditor', getEditorParams(result));
      else if (readItems().every(item => item.archived)) createItem(result);
      else setUnknownCode(result);
    },
  );

  function handleCode(code: ScannedCode) {
    // The camera still reports while this screen closes.
    if (!navigation.isFocused()) return;
    const item = findItemByBarcode(readItems(), code.barcode);
    if (!item) lookUpUnknownCode(code);
    else if (target) void recordScan(code, target);
    else navigation.replace('ItemDetail', { itemId: item.id });
  }

  /** The stock typed for a new item already includes the scanned pack, or already excludes a used one. */
  const recordEditedCode = useEffectEvent(() => {
    const edited = editedCode.current;
    editedCode.current = null;
    const items = readItems();
    const item = edited && findItemByBarcode(items, edited.code.barcode);
    if (!item || !target) return;
    const isNewItem = items.indexOf(item) >= edited.itemCount;
    const hasStock = item.pantryQty + item.reserveQty > 0;
    const isCounted = isNewItem && (target === 'use' || hasStock);
    if (target === 'list' || !isCounted) void recordScan(edited.code, target);
  });

  useEffect(
    () => navigation.addListener('focus', () => recordEditedCode()),
    [navigation],
  );

  return {
    handleCode,
    isLookingUp,
    unknownCode,
    createItem,
    dismissUnknownCode: () => setUnknownCode(null),
  };
}
