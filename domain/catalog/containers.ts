import type { ItemInput } from '../items/item';
import { getConversionFactor } from '../units/units';
import { STAPLE_SUGGESTIONS } from './staples';
import type { Suggestion } from './suggestion';
import type { Container } from './types';

const CONTAINERS: readonly Container[] = ['#10 can', 'bucket'];
/** Covers the rounding of a container's size to one decimal. */
const SIZE_TOLERANCE = 0.04;

/** Returns what each container of `suggestion` holds in `unit`, to one decimal. */
export function listContainers({ containerPounds }: Suggestion, unit: string) {
  const factor = getConversionFactor('lb', unit);
  if (!containerPounds || factor === null) return [];
  return CONTAINERS.map(container => ({
    container,
    size: Math.round(containerPounds[container] * factor * 10) / 10,
  }));
}

/** Returns the container that holds `size` of the item's catalogue entry. */
export function findContainer(
  { catalogKey, unit }: Pick<ItemInput, 'catalogKey' | 'unit'>,
  size: number,
): Container | undefined {
  const staple = STAPLE_SUGGESTIONS.find(({ key }) => key === catalogKey);
  return (
    staple &&
    listContainers(staple, unit).find(
      entry => Math.abs(entry.size - size) <= size * SIZE_TOLERANCE,
    )?.container
  );
}
