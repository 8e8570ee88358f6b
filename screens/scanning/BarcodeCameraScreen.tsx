import { t } from '@lingui/core/macro';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { getProductCode, type ScannedCode } from '../../domain/items/barcode';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectOpenList } from '../../store/selectors/records';
import { CodeReader } from './barcode/CodeReader';
import {
  describeScan,
  getInstructions,
  getOtherCodeInstructions,
} from './barcode/describeScan';
import { ScanTargetControl } from './barcode/ScanTargetControl';
import { TallyControls } from './barcode/TallyControls';
import { TallyStrip } from './barcode/TallyStrip';
import { TypedBarcodeSheet } from './barcode/TypedBarcodeSheet';
import { UnknownCodeSheet } from './barcode/UnknownCodeSheet';
import { useCodeHandler } from './barcode/useCodeHandler';
import { type ScanTarget, useScanTally } from './barcode/useScanTally';
import { ScannerButton } from './ScannerButton';
import { ScannerLayout } from './ScannerLayout';

export function BarcodeCameraScreen(props: ScreenProps<'BarcodeCamera'>) {
  const list = useAppSelector(selectOpenList);
  const [target, setTarget] = useState<ScanTarget | null>(
    props.route.params.checksList ? 'list' : null,
  );
  const [isTyping, setIsTyping] = useState(false);
  const [isOtherCodeSeen, setIsOtherCodeSeen] = useState(false);
  const tally = useScanTally();
  const handler = useCodeHandler(props, target, tally.recordScan);
  const { isLookingUp, unknownCode } = handler;
  const latestEntry = tally.entries.at(-1);

  function acceptCode(code: ScannedCode) {
    setIsTyping(false);
    setIsOtherCodeSeen(false);
    handler.handleCode(code);
  }

  function chooseInstructions() {
    if (latestEntry?.target === target) return describeScan(latestEntry, list);
    return isOtherCodeSeen
      ? getOtherCodeInstructions()
      : getInstructions(target);
  }

  const typeAction = {
    label: t`Type the barcode`,
    onPress: () => setIsTyping(true),
  };

  const controls = (
    <>
      {latestEntry && <TallyStrip entries={tally.entries} />}
      {latestEntry ? (
        <TallyControls
          latestEntry={latestEntry}
          typeAction={typeAction}
          onUndo={() => void tally.undoLatestScan()}
          onRepeat={packCount =>
            void tally.recordScan(
              latestEntry.code,
              latestEntry.target,
              packCount,
            )
          }
        />
      ) : (
        <ScannerButton {...typeAction} icon={Keyboard} disabled={isLookingUp} />
      )}
    </>
  );

  return (
    <>
      <ScannerLayout
        title={target === 'list' ? t`Scan to check off` : t`Scan barcode`}
        shape="barcode"
        isPaused={isTyping || isLookingUp || unknownCode !== null}
        progressLabel={isLookingUp ? t`Looking it up…` : undefined}
        instructions={chooseInstructions()}
        manualActions={[typeAction]}
        toolbar={
          target !== 'list' && (
            <ScanTargetControl target={target} onChange={setTarget} />
          )
        }
        controls={controls}
        showsControlsWithoutCamera={!!latestEntry}
        renderCamera={cameraProps => (
          <CodeReader
            {...cameraProps}
            onPack={acceptCode}
            onDate={tally.addDateToLatestScan}
            onOtherCode={() => setIsOtherCodeSeen(true)}
          />
        )}
      />
      {isTyping && (
        <TypedBarcodeSheet
          onSubmit={barcode =>
            acceptCode({ barcode: getProductCode(barcode), bestBefore: null })
          }
          onClose={() => setIsTyping(false)}
        />
      )}
      {unknownCode && (
        <UnknownCodeSheet
          unknownCode={unknownCode}
          onJoined={() => {
            handler.dismissUnknownCode();
            acceptCode(unknownCode.code);
          }}
          onCreateItem={() => handler.createItem(unknownCode)}
          onClose={handler.dismissUnknownCode}
        />
      )}
    </>
  );
}
