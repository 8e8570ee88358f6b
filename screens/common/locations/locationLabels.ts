import { t } from '@lingui/core/macro';
import type { StorageLocation } from '../../../domain/household/household';

export const getNoLocationLabel = () => t`No location`;

/** The option value for stock with no location. No id is empty. */
export const NO_LOCATION_VALUE = '';

export function findLocationName(
  locations: readonly StorageLocation[],
  locationId: string | null | undefined,
): string | undefined {
  return locations.find(({ id }) => id === locationId)?.name;
}

export function createLocationOptions(locations: readonly StorageLocation[]) {
  return [
    ...locations.map(({ id, name }) => ({ value: id, label: name })),
    { value: NO_LOCATION_VALUE, label: getNoLocationLabel() },
  ];
}
