import { useAppSelector } from '../../../hooks/useAppSelector';
import { joinLabels } from '../../../i18n/lists';
import { selectLocations } from '../../../store/selectors/locations';

/** Returns the names of `locationIds` as one list, or an empty string when none is a location. */
export function useLocationNames(
  locationIds: readonly (string | null | undefined)[],
): string {
  const locations = useAppSelector(selectLocations);
  return joinLabels(
    locations
      .filter(location => locationIds.includes(location.id))
      .map(location => location.name),
  );
}
