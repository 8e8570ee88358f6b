import { z } from 'zod';
import { roundDecimal } from './decimal';
import { MAX_NAME_LENGTH } from './limits';

export const idSchema = z.string().min(1);
export const countSchema = z.number().nonnegative().multipleOf(1);
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** A quantity or an amount of money, rounded to two decimals. */
export const decimalSchema = z.number().nonnegative().overwrite(roundDecimal);
