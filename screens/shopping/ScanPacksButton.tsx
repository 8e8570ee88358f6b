import { t } from '@lingui/core/macro';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ScanPacksButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={ScanBarcode}
      label={t`Scan to check off`}
      onPress={() =>
        navigation.navigate('BarcodeCamera', { kind: 'food', checksList: true })
      }
    />
  );
}
