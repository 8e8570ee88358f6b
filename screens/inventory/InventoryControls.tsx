import { t } from '@lingui/core/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ItemKind } from '../../domain/items/categories';
import type { StockView } from '../../domain/stock/batch';
import type { LocationFilter } from '../../domain/stock/locations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../theme/layout';
import { LocationPills } from '../common/locations/LocationPills';
import { getKindText } from './kindText';

const getViewOptions = () =>
  [
    { value: 'pantry', label: t`Pantry` },
    { value: 'reserve', label: t`Reserve` },
    { value: 'combined', label: t`Combined` },
  ] as const;

type InventoryControlsProps = {
  kind: ItemKind;
  query: string;
  onChangeQuery: (query: string) => void;
  view: StockView;
  onChangeView: (view: StockView) => void;
  location: LocationFilter;
  onChangeLocation: (location: LocationFilter) => void;
};

export function InventoryControls({
  kind,
  query,
  onChangeQuery,
  view,
  onChangeView,
  location,
  onChangeLocation,
}: InventoryControlsProps) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View className="gap-2.5 px-gutter py-1">
        <View className={isLargeText ? 'gap-2.5' : 'flex-row gap-2'}>
          <View className={isLargeText ? undefined : 'flex-1'}>
            <SearchField
              label={getKindText()[kind].searchLabel}
              value={query}
              onChangeText={onChangeQuery}
            />
          </View>
          <Button
            label={t({ message: 'Count', context: 'verb: count the stock' })}
            aria-label={t`Count stock`}
            icon={ClipboardCheck}
            variant="secondary"
            size="compact"
            onPress={() =>
              navigation.navigate('StockCount', { kind, location })
            }
          />
        </View>
        <SegmentedControl
          label={t`Quantity shown`}
          options={getViewOptions()}
          value={view}
          onChange={onChangeView}
        />
      </View>
      <LocationPills value={location} onChange={onChangeLocation} />
    </>
  );
}
