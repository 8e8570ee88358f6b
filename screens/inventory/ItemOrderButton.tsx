import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import type { ItemOrder } from '../../domain/items/inventory';
import { useActions } from '../../hooks/useActions';

const ORDER_OPTIONS = [
  { value: 'category', label: 'Category' },
  { value: 'name', label: 'Name' },
  { value: 'coverage', label: 'Furthest from goal' },
] as const;

export function ItemOrderButton({ order }: { order: ItemOrder }) {
  const { updatePreferences } = useActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        label="Sort"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Sort by"
          options={ORDER_OPTIONS}
          value={order}
          onSelect={itemOrder => void updatePreferences({ itemOrder })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
