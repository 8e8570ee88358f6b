import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

/** Returns true only when `next` is valid, given that `previous` is valid or undefined. A field that needs its default gives false. */
type ChangeValidator = (next: unknown, previous: unknown) => boolean;

type Fields = Record<string, unknown>;

/** Ids, dates and quantities repeat, so each schema remembers this many valid values. */
const MAX_CACHED_VALUE_COUNT = 5000;

const NO_ELEMENTS: readonly unknown[] = [];

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;

function createLeafValidator(schema: z.core.$ZodType): ChangeValidator {
  return next => z.safeParse(schema, next).success;
}

/** Fields with the same schema share their valid values, as an item and its stock delta do. */
const getField = weakMapMemoize((schema: z.core.$ZodType) => ({
  isValid: createChangeValidator(schema),
  validPrimitives: new Set<unknown>(),
}));

type Field = ReturnType<typeof getField>;

function createObjectValidator(shape: z.core.$ZodShape): ChangeValidator {
  const keys = Object.keys(shape);
  const fields = Object.values(shape).map(schema => getField(schema));
  return (next, previous) => {
    if (!isObject(next)) return false;
    const previousFields = isObject(previous) ? previous : null;
    // An indexed loop that makes no call for an unchanged value, because calls dominate without a JIT.
    for (let index = 0; index < keys.length; index++) {
      const key = keys[index] as string;
      const value = next[key];
      if (previousFields !== null && value === previousFields[key]) continue;
      const { isValid, validPrimitives } = fields[index] as Field;
      const isPrimitive = typeof value !== 'object' || value === null;
      if (isPrimitive && validPrimitives.has(value)) continue;
      if (!isValid(value, previousFields?.[key])) return false;
      if (!isPrimitive) continue;
      if (validPrimitives.size >= MAX_CACHED_VALUE_COUNT)
        validPrimitives.clear();
      validPrimitives.add(value);
    }
    return true;
  };
}

function createArrayValidator(elementSchema: z.core.$ZodType): ChangeValidator {
  const isValid = createChangeValidator(elementSchema);
  return (next, previous) => {
    if (!Array.isArray(next)) return false;
    const previousElements = Array.isArray(previous) ? previous : NO_ELEMENTS;
    for (let index = 0; index < next.length; index++) {
      const element: unknown = next[index];
      const previousElement: unknown = previousElements[index];
      if (element !== undefined && element === previousElement) continue;
      if (!isValid(element, previousElement)) return false;
    }
    return true;
  };
}

/** Returns a validator that descends into `schema` without its own refinements, or null for a leaf. */
function createPartsValidator(schema: z.core.$ZodType): ChangeValidator | null {
  if (schema instanceof z.ZodObject) return createObjectValidator(schema.shape);
  if (schema instanceof z.ZodArray) return createArrayValidator(schema.element);
  if (schema instanceof z.ZodPipe && schema.out instanceof z.ZodTransform) {
    // A stored record is the output of its transform, and must be valid input again.
    return createChangeValidator(schema.in);
  }
  if (schema instanceof z.ZodDefault)
    return createChangeValidator(schema.unwrap());
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    const emptyValue = schema instanceof z.ZodNullable ? null : undefined;
    const isValid = createChangeValidator(schema.unwrap());
    return (next, previous) => next === emptyValue || isValid(next, previous);
  }
  return null;
}

/**
 * Returns a validator for `schema` that skips each part of `next` that is
 * identical in `previous`, so that its cost follows the size of the change.
 */
export function createChangeValidator(
  schema: z.core.$ZodType,
): ChangeValidator {
  const arePartsValid = createPartsValidator(schema);
  if (!arePartsValid) return createLeafValidator(schema);
  const { checks = [] } = (schema as z.ZodType).def;
  if (checks.length === 0) return arePartsValid;
  const refinements = z
    .unknown()
    .check(...(checks as z.core.$ZodCheck<unknown>[]));
  return (next, previous) =>
    arePartsValid(next, previous) && refinements.safeParse(next).success;
}
