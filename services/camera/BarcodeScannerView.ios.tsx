import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';
import { BARCODE_FORMATS } from '../../domain/items/barcode';
import { BackCamera } from './BackCamera';
import type { BarcodeScannerViewProps } from './CameraService';
import { readFrameCodes } from './readFrameCodes';

/** AVFoundation reports UPC-A as EAN-13 with a leading zero. */
const NATIVE_FORMATS = BARCODE_FORMATS.filter(format => format !== 'upc-a');

export function BarcodeScannerView({
  onScan,
  ...cameraProps
}: BarcodeScannerViewProps) {
  const output = useObjectOutput({
    types: NATIVE_FORMATS,
    onObjectsScanned(objects) {
      const codes = objects
        .filter(isScannedCode)
        .map(({ value, type }) => ({ code: value, format: type }));
      for (const scan of readFrameCodes(codes)) onScan(scan);
    },
  });
  return <BackCamera {...cameraProps} output={output} />;
}
