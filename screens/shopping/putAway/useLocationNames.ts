import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectHousehold } from '../../../store/selectors/records';

/** Returns the names of `locationIds` as one list, or an empty string when none is a location. */
export function useLocationNames(
  locationIds: readonly (string | null | undefined)[],
): string {
  const { locations } = useAppSelector(selectHousehold);
  return locations
    .filter(location => locationIds.includes(location.id))
    .map(location => location.name)
    .join(', ');
}
