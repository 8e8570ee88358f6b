import { TabScreen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function CurrencyPickerScreen() {
  return (
    <TabScreen header={<TabHeader title="CurrencyPicker" />}>{null}</TabScreen>
  );
}
