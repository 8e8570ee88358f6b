import { z } from 'zod';
import { HIGH_BUDGET_LIMIT } from './currency';
import {
  amountSchema,
  decimalSchema,
  idSchema,
  recordDateSchema,
  recordInstantSchema,
  weekIndexSchema,
} from '../common/fieldSchemas';
import {
  MAX_LOCATION_COUNT,
  MAX_LOCATION_NAME_LENGTH,
  MAX_MEMBER_COUNT,
} from '../limits';
import { oneOffLineSchema } from '../shopping/oneOffLine';
import { weekBudgetSchema } from '../shopping/weekBudget';

export const TARGET_MONTHS = [3, 6, 12] as const;
export const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6] as const;

const TARGET_WEEK_COUNTS = { 3: 13, 6: 26, 12: 52 } as const;

/** One person's daily need: the defaults and the limits. */
export const DAILY_KCAL = { adult: 2200, child: 1600, min: 500, max: 6000 };
const dailyKcalSchema = z.int().min(DAILY_KCAL.min).max(DAILY_KCAL.max);

/** The fields that the user enters. */
export const householdInputSchema = z.object({
  adults: z.int().min(1).max(MAX_MEMBER_COUNT),
  children: z.int().min(0).max(MAX_MEMBER_COUNT),
  pets: z.int().min(0).max(MAX_MEMBER_COUNT),
  targetMonths: z.literal(TARGET_MONTHS),
  /** Forms apply `getBudgetLimit`. A stored budget stays valid when the currency changes. */
  weeklyExtraBudget: decimalSchema.max(HIGH_BUDGET_LIMIT),
  /** 0 is Sunday. */
  weekStartDay: z.literal(WEEK_DAYS),
  currency: z.string().regex(/^[A-Z]{3}$/),
});

/** Fixes the first day of one week. Later weeks follow every seven days until the next anchor. */
const weekAnchorSchema = z.object({
  weekIndex: weekIndexSchema,
  weekStart: recordDateSchema,
  /** Set by `correctCalendar`. Such an anchor may precede the one before it. */
  isClockCorrection: z.boolean().optional(),
});

function isChronological(anchors: WeekAnchor[]): boolean {
  return anchors.every((anchor, index) => {
    const previous = anchors[index - 1];
    if (!previous) return anchor.weekIndex === 0;
    return (
      anchor.isClockCorrection ||
      (anchor.weekIndex > previous.weekIndex &&
        anchor.weekStart > previous.weekStart)
    );
  });
}

/** A place that the user named, such as Basement. */
export const locationSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MAX_LOCATION_NAME_LENGTH),
});

export const householdSchema = householdInputSchema.extend({
  id: idSchema,
  createdAt: recordInstantSchema,
  /** One anchor from setup, and one for each change of `weekStartDay` or clock correction. */
  weekAnchors: z
    .array(weekAnchorSchema)
    .refine(isChronological, 'anchors must ascend from weekIndex 0')
    .default([]),
  /** The week in which the first item was added. Earlier weeks are never closed. */
  firstItemWeekIndex: weekIndexSchema.nullable().default(null),
  /** Extra budget that earlier weeks did not spend. */
  savedBudget: amountSchema.default(0),
  /** In week order. */
  weekBudgets: z.array(weekBudgetSchema).default([]),
  /** The categories that the user has ordered for the shopping list. */
  categoryOrder: z.array(z.string()).default([]),
  /** The unchecked one-off lines that wait for the next list. Empty while a list is open. */
  carriedOneOffLines: z.array(oneOffLineSchema).default([]),
  storedWaterLitres: amountSchema.default(0),
  adultKcal: dailyKcalSchema.default(DAILY_KCAL.adult),
  childKcal: dailyKcalSchema.default(DAILY_KCAL.child),
  isLivingOnReserve: z.boolean().default(false),
  locations: z.array(locationSchema).max(MAX_LOCATION_COUNT).default([]),
  /** True for the placeholder of a damaged household, until the user repeats the setup. */
  needsSetup: z.boolean().default(false),
});

export type HouseholdInput = z.infer<typeof householdInputSchema>;
export type Household = z.infer<typeof householdSchema>;
export type StorageLocation = z.infer<typeof locationSchema>;
export type WeekAnchor = z.infer<typeof weekAnchorSchema>;

/** Adults and children. Pets are not counted. */
export function countPeople(household: { adults: number; children: number }) {
  return household.adults + household.children;
}

export function getTargetWeekCount(household: Pick<Household, 'targetMonths'>) {
  return TARGET_WEEK_COUNTS[household.targetMonths];
}
