import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeFormat } from '../../domain/items/barcode';
import { BackCamera } from './BackCamera';
import type { BarcodeScannerViewProps } from './CameraService';

const FORMATS: BarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

export function BarcodeScannerView({
  onScan,
  ...cameraProps
}: BarcodeScannerViewProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      for (const barcode of barcodes) {
        const format = FORMATS.find(candidate => candidate === barcode.format);
        const code = barcode.rawValue;
        if (format && code) return onScan({ code, format });
      }
    },
    onError: cameraProps.onError,
  });
  return <BackCamera {...cameraProps} output={output} />;
}
