import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';
import type { BarcodeFormat } from '../../domain/items/barcode';
import { BackCamera } from './BackCamera';
import type { BarcodeScannerViewProps } from './CameraService';

/** AVFoundation reports UPC-A as EAN-13 with a leading zero. */
const FORMATS = ['ean-13', 'ean-8', 'upc-e'] satisfies BarcodeFormat[];

export function BarcodeScannerView({
  onScan,
  ...cameraProps
}: BarcodeScannerViewProps) {
  const output = useObjectOutput({
    types: FORMATS,
    onObjectsScanned(objects) {
      for (const { type, value } of objects.filter(isScannedCode)) {
        const format = FORMATS.find(candidate => candidate === type);
        if (format && value) return onScan({ code: value, format });
      }
    },
  });
  return <BackCamera {...cameraProps} output={output} />;
}
