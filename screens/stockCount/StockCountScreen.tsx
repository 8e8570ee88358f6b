import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { compareByCategory } from '../../domain/item';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectActiveItems } from '../../store/selectors';
import { StockCountForm } from './StockCountForm';

const TITLES = { food: 'Count your food', supply: 'Count your supplies' };

export function StockCountScreen({
  navigation,
  route,
}: ScreenProps<'StockCount'>) {
  const { kind } = route.params;
  const activeItems = useAppSelector(selectActiveItems);
  // Read once, so that the change marks stay while the save is pending.
  const [items] = useState(() =>
    activeItems.filter(item => item.kind === kind).sort(compareByCategory),
  );
  const header = (
    <StackHeader title={TITLES[kind]} onBack={navigation.goBack} />
  );

  if (items.length > 0) return <StockCountForm items={items} header={header} />;
  return (
    <StackScreen header={header}>
      <EmptyState
        title="Nothing to count yet"
        text="Add what you keep at home, then come back to check it against your shelves."
      >
        <Button
          label="Browse suggestions"
          onPress={() => navigation.replace('Suggestions', { kind })}
        />
      </EmptyState>
    </StackScreen>
  );
}
