import { getUnitSystem } from '../../domain/units/units';
import type { WaterUnit } from '../../domain/emergency/water';
import { useServices } from '../../hooks/useServices';

export function useWaterUnit(): WaterUnit {
  const { locale } = useServices();
  return getUnitSystem(locale.getRegionCode()) === 'us' ? 'gal' : 'L';
}
