import { t } from '@lingui/core/macro';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { OptionCard } from '../../components/OptionCard';
import { SheetPanel } from '../../components/SheetPanel';
import type { ScreenProps } from '../../navigation/routes';
import { getKindText } from './kindText';

export function AddItemMenuScreen({
  navigation,
  route,
}: ScreenProps<'AddItemMenu'>) {
  const { kind } = route.params;
  return (
    <SheetPanel
      title={getKindText()[kind].addLabel}
      onClose={navigation.goBack}
    >
      <OptionCard
        icon={PencilLine}
        title={t({ message: 'Manual', context: 'add an item by typing' })}
        description={t`Type a name and how much you use`}
        onPress={() => navigation.replace('ItemEditor', { kind })}
      />
      <OptionCard
        icon={ScanBarcode}
        title={t`Scan barcode`}
        description={t`Add a new item, or add and use stock`}
        onPress={() => navigation.replace('BarcodeCamera', { kind })}
      />
      <OptionCard
        icon={LayoutGrid}
        title={t`Browse suggestions`}
        description={t`Choose several everyday items at once`}
        onPress={() => navigation.replace('Suggestions', { kind })}
      />
    </SheetPanel>
  );
}
