import { z } from 'zod';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
} from '../common/dates';
import {
  addDecimals,
  floorRatio,
  multiplyDecimal,
  subtractToZero,
  sumDecimals,
} from '../common/decimal';
import {
  dateSchema,
  decimalSchema,
  idSchema,
  nameSchema,
  recordDateSchema,
} from '../common/fieldSchemas';
import { countPeople, type Household } from '../household/household';

export const EMERGENCY_TYPES = ['freeze-dried', 'MRE', 'kit', 'other'] as const;
export const MAX_EMERGENCY_VALUE = 9999;
const EXPIRY_WARNING_DAYS = 60;

/** The fields that the user enters. */
export const emergencyItemInputSchema = z.object({
  name: nameSchema,
  type: z.enum(EMERGENCY_TYPES),
  units: z.int().min(1).max(MAX_EMERGENCY_VALUE),
  peoplePerUnit: z.int().min(1).max(MAX_EMERGENCY_VALUE),
  daysPerUnit: decimalSchema.positive().max(MAX_EMERGENCY_VALUE),
  expires: dateSchema.nullable(),
});

export const emergencyItemSchema = emergencyItemInputSchema.extend({
  id: idSchema,
  /** Present on a deleted entry, which stays stored so that it can be restored. */
  deletedOn: recordDateSchema.optional(),
});

export type EmergencyItemInput = z.infer<typeof emergencyItemInputSchema>;
export type EmergencyItem = z.infer<typeof emergencyItemSchema>;

export function getActiveEntries(entries: readonly EmergencyItem[]) {
  return entries.filter(entry => !entry.deletedOn);
}

/** An entry counts through its expiry day. */
export function isExpired(entry: EmergencyItemInput, today: CalendarDate) {
  return entry.expires !== null && entry.expires < today;
}

export function isExpiringSoon(entry: EmergencyItemInput, today: CalendarDate) {
  return (
    entry.expires !== null &&
    !isExpired(entry, today) &&
    countDaysBetween(today, entry.expires) <= EXPIRY_WARNING_DAYS
  );
}

function getPersonDays(entry: EmergencyItemInput): number {
  return multiplyDecimal(entry.daysPerUnit, entry.units * entry.peoplePerUnit);
}

/** Returns the unrounded days that one entry feeds the household, expired or not. */
export function calculateEntryDays(
  entry: EmergencyItemInput,
  household: Household,
): number {
  return getPersonDays(entry) / countPeople(household);
}

/** Returns the unrounded days that the unexpired entries feed the household. */
export function calculateEmergencyDays(
  emergencyItems: readonly EmergencyItem[],
  household: Household,
  today: CalendarDate,
): number {
  const inDate = emergencyItems.filter(entry => !isExpired(entry, today));
  return sumDecimals(inDate.map(getPersonDays)) / countPeople(household);
}

/** Returns the first date on which expiry lowers the total in whole days, and the total from then. */
export function findNextExpiryDecrease(
  emergencyItems: readonly EmergencyItem[],
  household: Household,
  today: CalendarDate,
): { date: CalendarDate; days: number } | null {
  const peopleCount = countPeople(household);
  const personDaysByExpiry = new Map<CalendarDate, number>();
  let personDays = 0;
  for (const entry of emergencyItems) {
    if (isExpired(entry, today)) continue;
    const entryPersonDays = getPersonDays(entry);
    personDays = addDecimals(personDays, entryPersonDays);
    if (entry.expires === null) continue;
    const expiring = personDaysByExpiry.get(entry.expires) ?? 0;
    personDaysByExpiry.set(
      entry.expires,
      addDecimals(expiring, entryPersonDays),
    );
  }

  const currentWholeDays = floorRatio(personDays / peopleCount);
  for (const expires of [...personDaysByExpiry.keys()].sort()) {
    personDays = subtractToZero(
      personDays,
      personDaysByExpiry.get(expires) ?? 0,
    );
    const days = personDays / peopleCount;
    if (floorRatio(days) < currentWholeDays)
      return { date: addCalendarDays(expires, 1), days };
  }
  return null;
}
