import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { sortInventory } from '../../domain/items/inventory';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectActiveItems,
  selectHousehold,
} from '../../store/selectors/records';
import { StockCountForm } from './StockCountForm';

const getTitles = () => ({
  food: t`Count your food`,
  supply: t`Count your supplies`,
});

export function StockCountScreen({
  navigation,
  route,
}: ScreenProps<'StockCount'>) {
  const { kind } = route.params;
  const activeItems = useAppSelector(selectActiveItems);
  const household = useAppSelector(selectHousehold);
  const [location, setLocation] = useState(route.params.location);
  const entries = sortInventory(
    activeItems.filter(item => item.kind === kind),
    household,
    'category',
  );
  const header = (
    <StackHeader title={getTitles()[kind]} onBack={navigation.goBack} />
  );

  if (entries.length > 0) {
    return (
      <StockCountForm
        key={String(location)}
        entries={entries}
        location={location}
        onChangeLocation={setLocation}
        header={header}
      />
    );
  }
  return (
    <StackScreen header={header}>
      <EmptyView
        title={t`Nothing to count yet`}
        text={t`Add what you keep at home, then come back to check it against your shelves.`}
      >
        <Button
          label={t`Browse suggestions`}
          onPress={() => navigation.replace('Suggestions', { kind })}
        />
      </EmptyView>
    </StackScreen>
  );
}
