import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { OptionCard } from '../../components/OptionCard';
import { SheetPanel } from '../../components/SheetPanel';
import type { ScreenProps } from '../../navigation/routes';
import { KIND_TEXT } from './kindText';

export function AddItemMenuScreen({
  navigation,
  route,
}: ScreenProps<'AddItemMenu'>) {
  const { kind } = route.params;
  return (
    <SheetPanel title={KIND_TEXT[kind].addLabel} onClose={navigation.goBack}>
      <OptionCard
        icon={PencilLine}
        title="Manual"
        description="Type a name and how much you use"
        onPress={() => navigation.replace('ItemEditor', { kind })}
      />
      <OptionCard
        icon={ScanBarcode}
        title="Scan barcode"
        description="Add a new item, or add and use stock"
        onPress={() => navigation.replace('BarcodeCamera', { kind })}
      />
      <OptionCard
        icon={LayoutGrid}
        title="Browse suggestions"
        description="Tick several everyday items at once"
        onPress={() => navigation.replace('Suggestions', { kind })}
      />
    </SheetPanel>
  );
}
