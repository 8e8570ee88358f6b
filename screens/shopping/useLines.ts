import { useShallow } from 'zustand/shallow';
import type { ShoppingLine } from '../../domain/shopping/shoppingLine';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { AppState } from '../../store/AppState';
import {
  selectLinesByKey,
  selectOneOffLines,
} from '../../store/selectors/shopping';

/** Omits a removed line, whose row renders once more before the list drops it. */
export function useItemLines(lineKeys: readonly string[]): ShoppingLine[] {
  return useAppSelector(
    useShallow((state: AppState) =>
      lineKeys.flatMap(key => selectLinesByKey(state).get(key) ?? []),
    ),
  );
}

export function useOneOffLine(lineId: string | null) {
  return useAppSelector(state =>
    selectOneOffLines(state).find(line => line.id === lineId),
  );
}
