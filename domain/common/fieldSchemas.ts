import { z } from 'zod';
import { roundDecimal } from './decimal';
import { MAX_NAME_LENGTH, MAX_STORED_AMOUNT, MAX_WEEK_INDEX } from '../limits';

const recordYearCheck = z.regex(/^[0-2]/, 'year must be at most 2999');

export const idSchema = z.string().min(1);
export const countSchema = z.number().nonnegative().multipleOf(1);
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const weekIndexSchema = countSchema.max(MAX_WEEK_INDEX);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** A quantity or an amount of money, rounded to two decimals. */
export const decimalSchema = z.number().nonnegative().overwrite(roundDecimal);

/** A quantity or an amount that later actions calculate with. */
export const amountSchema = decimalSchema.max(MAX_STORED_AMOUNT);

/** The date of an action. Adding a shelf life or `MAX_WEEK_INDEX` weeks to it still gives a four-digit year. */
export const recordDateSchema = dateSchema.check(recordYearCheck);
export const recordInstantSchema = instantSchema.check(recordYearCheck);
