import { useState } from 'react';
import type { Item } from '../../../domain/items/item';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectItemsById } from '../../../store/selectors/records';

/** Returns the item as it was when the screen opened, so that an editor does not redraw for its own save. */
export function useInitialItem(itemId: string): Item {
  const item = useAppSelector(state => selectItemsById(state).get(itemId));
  const [initialItem] = useState(item);
  if (!initialItem) throw new Error(`no item has id ${itemId}`);
  return initialItem;
}
