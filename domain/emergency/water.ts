import {
  divideDecimals,
  multiplyDecimal,
  roundDecimal,
} from '../common/decimal';
import { countPeople, type Household } from '../household/household';

/** Ready.gov advises one US gallon per person per day, ideally for 14 days. */
const LITRES_PER_GALLON = 3.79;
export const WATER_TARGET_DAYS = 14;

export type WaterUnit = 'L' | 'gal';

export function toLitres(quantity: number, unit: WaterUnit): number {
  return unit === 'L' ? quantity : multiplyDecimal(quantity, LITRES_PER_GALLON);
}

export function fromLitres(litres: number, unit: WaterUnit): number {
  return unit === 'L' ? litres : roundDecimal(litres / LITRES_PER_GALLON);
}

function getDailyWaterLitres(household: Household): number {
  return toLitres(countPeople(household), 'gal');
}

export function getTargetWaterLitres(household: Household): number {
  return multiplyDecimal(getDailyWaterLitres(household), WATER_TARGET_DAYS);
}

export function calculateWaterDays(household: Household, litres: number) {
  return divideDecimals(litres, getDailyWaterLitres(household));
}
