import { useCallback, useMemo, useState } from 'react';
import { createSelector } from 'reselect';
import { findTrackedSuggestionKeys } from '../../domain/catalog/trackedSuggestions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectItems } from '../../store/selectors/records';

const selectTrackedKeys = createSelector(
  [selectItems],
  findTrackedSuggestionKeys,
);

export type SuggestionSelection = {
  trackedKeys: ReadonlySet<string>;
  /** Excludes `trackedKeys`, so it empties once the selection has been added. */
  selectedKeys: ReadonlySet<string>;
  setSelected: (keys: readonly string[], isSelected: boolean) => void;
};

export function useSuggestionSelection(): SuggestionSelection {
  const trackedKeys = useAppSelector(selectTrackedKeys);
  const [checkedKeys, setCheckedKeys] = useState<readonly string[]>([]);
  const setSelected = useCallback(
    (keys: readonly string[], isSelected: boolean) =>
      setCheckedKeys(current =>
        isSelected
          ? [...current, ...keys]
          : current.filter(key => !keys.includes(key)),
      ),
    [],
  );
  return useMemo(
    () => ({
      trackedKeys,
      selectedKeys: new Set(checkedKeys.filter(key => !trackedKeys.has(key))),
      setSelected,
    }),
    [trackedKeys, checkedKeys, setSelected],
  );
}
