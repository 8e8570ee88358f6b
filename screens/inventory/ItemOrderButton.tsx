import { t } from '@lingui/core/macro';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import type { ItemOrder } from '../../domain/items/inventory';
import { useActions } from '../../hooks/useActions';

const getOrderOptions = () =>
  [
    { value: 'category', label: t`Category` },
    { value: 'name', label: t`Name` },
    { value: 'coverage', label: t`Furthest from goal` },
  ] as const;

export function ItemOrderButton({ order }: { order: ItemOrder }) {
  const { updatePreferences } = useActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        label={t`Sort`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t`Sort by`}
          options={getOrderOptions()}
          value={order}
          onSelect={itemOrder => void updatePreferences({ itemOrder })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
