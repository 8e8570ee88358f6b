import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { BARCODE_FORMATS } from '../../domain/items/barcode';
import { BackCamera } from './BackCamera';
import type { BarcodeScannerViewProps } from './CameraService';
import { readFrameCodes } from './readFrameCodes';

const NATIVE_FORMATS = BARCODE_FORMATS.map(format =>
  format === 'qr' ? 'qr-code' : format,
);

export function BarcodeScannerView({
  onScan,
  ...cameraProps
}: BarcodeScannerViewProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: NATIVE_FORMATS,
    onBarcodeScanned(barcodes) {
      // `displayValue` can omit the separators between GS1 fields.
      const codes = barcodes.map(({ rawValue, format }) => ({
        code: rawValue,
        format: format === 'qr-code' ? 'qr' : format,
      }));
      for (const scan of readFrameCodes(codes)) onScan(scan);
    },
    onError: cameraProps.onError,
  });
  return <BackCamera {...cameraProps} output={output} />;
}
