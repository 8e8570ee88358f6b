import { getConversionFactor } from '../units/units';
import type { ItemInput, Pack } from './item';
import { convertMeasurement, type Measurement } from './itemEditing';
import { getUnitFactor, type UnitBasis } from './packs';
import { scaleQuantity, scaleWeeklyUse } from './unitChange';

const QUANTITY_FIELDS = [
  'packSize',
  'weeklyUse',
  'pantryQty',
  'reserveQty',
  'longTermGoal',
] as const;
export type QuantityField = (typeof QUANTITY_FIELDS)[number];
type RestatedField = QuantityField | 'otherPacks';

/** The share of a quantity that rounding to two decimals may add or lose. */
const MAX_ROUNDING_ERROR = 0.02;

/** Their error recurs with every week or pack. The error of the others is measured against at least one pack. */
const MULTIPLIED_FIELDS: readonly RestatedField[] = [
  'packSize',
  'weeklyUse',
  'otherPacks',
];

/** What a unit change did to the quantities, from the most to the least in need of a check. */
const UNIT_CHANGE_RESULTS = [
  'rounded',
  'unconverted',
  'kept',
  'converted',
] as const;
export type UnitChangeResult = (typeof UNIT_CHANGE_RESULTS)[number];

/** Units this far apart, such as kg and g, can be told apart by a number's magnitude. */
const MIN_DISTINCT_FACTOR = 10;

type Origin = 'known' | 'typed' | 'suggested';
type Entry = UnitBasis & { quantity: number; origin: Origin };
type PackEntries = UnitBasis & { packs: readonly Pack[]; origin: Origin };

export type Restatement = {
  /** Omits the fields whose text stays. */
  quantities: Map<QuantityField, number>;
  otherPacks: Pack[];
  /** The fields that rounding changed by over `MAX_ROUNDING_ERROR`. They must not be saved. */
  roundedFields: RestatedField[];
  /** Null when there is no quantity. */
  result: UnitChangeResult | null;
};

/**
 * A number typed before choosing `unit` is taken to be meant for it, unless its
 * magnitude says otherwise: with 13 kg as `reference`, 14 is in kg and 500 in g.
 */
function isMeantForUnit(
  typed: Measurement,
  unit: string,
  reference: Measurement | undefined,
): boolean {
  const factor = getConversionFactor(typed.unit, unit);
  const referenceFactor =
    reference && getConversionFactor(reference.unit, unit);
  if (!factor || !referenceFactor) return true;
  if (Math.max(factor, 1 / factor) < MIN_DISTINCT_FACTOR) return true;
  const getDistance = (quantity: number) =>
    Math.abs(Math.log(quantity / (reference.quantity * referenceFactor)));
  return getDistance(typed.quantity) <= getDistance(typed.quantity * factor);
}

function restateEntry(
  field: RestatedField,
  entry: Entry,
  target: UnitBasis,
): { quantity: number; result: UnitChangeResult } {
  const factor = getUnitFactor(entry, target);
  const quantity =
    field === 'weeklyUse'
      ? scaleWeeklyUse({ ...entry, weeklyUse: entry.quantity }, factor)
      : scaleQuantity(entry.quantity, factor);
  if (getConversionFactor(entry.unit, target.unit) === null) {
    return { quantity, result: 'unconverted' };
  }
  const exact = entry.quantity * factor;
  const reference = MULTIPLIED_FIELDS.includes(field)
    ? exact
    : Math.max(exact, target.packSize);
  const isRounded =
    entry.origin !== 'suggested' &&
    Math.abs(quantity - exact) > reference * MAX_ROUNDING_ERROR;
  return { quantity, result: isRounded ? 'rounded' : 'converted' };
}

/**
 * The quantities of an item being edited, each in the unit that it was entered
 * in. Converting from these keeps rounding from accumulating over unit changes.
 */
export class QuantityEntries {
  private readonly entries = new Map<QuantityField, Entry>();
  private readonly initialEntries: ReadonlyMap<QuantityField, Entry>;
  private packEntries: PackEntries;

  /** `knownFields` is the stored item, or the prefilled fields of a new one. */
  constructor(knownFields: Partial<ItemInput>, { unit, packSize }: UnitBasis) {
    for (const field of QUANTITY_FIELDS) {
      this.setQuantity(field, knownFields[field], { unit, packSize }, 'known');
    }
    this.initialEntries = new Map(this.entries);
    const packs = knownFields.otherPacks ?? [];
    this.packEntries = { unit, packSize, packs, origin: 'known' };
  }

  /** A blank, zero or invalid `quantity` removes the entry. */
  setQuantity(
    field: QuantityField,
    quantity: number | null | undefined,
    basis: UnitBasis,
    origin: Origin,
  ): void {
    if (quantity) this.entries.set(field, { ...basis, quantity, origin });
    else this.entries.delete(field);
  }

  setOtherPacks(packs: readonly Pack[], basis: UnitBasis): void {
    this.packEntries = { ...basis, packs, origin: 'typed' };
  }

  /** True when the field holds a stored, scanned or typed quantity. */
  isEntered(field: QuantityField): boolean {
    const entry = this.entries.get(field);
    return entry !== undefined && entry.origin !== 'suggested';
  }

  /**
   * Takes the packs of `suggested` that were not entered, and returns the unit
   * to use. Once any quantity is entered, that is `unit`.
   */
  applySuggestion(suggested: ItemInput, unit: string): string {
    const hasOwnPacks =
      this.packEntries.origin !== 'suggested' &&
      this.packEntries.packs.length > 0;
    const isUnitInUse =
      hasOwnPacks || QUANTITY_FIELDS.some(field => this.isEntered(field));
    const nextUnit = isUnitInUse ? unit : suggested.unit;
    const isConvertible =
      getConversionFactor(suggested.unit, nextUnit) !== null;
    const basis = { unit: suggested.unit, packSize: suggested.packSize };
    if (isConvertible && !this.isEntered('packSize')) {
      this.setQuantity('packSize', suggested.packSize, basis, 'suggested');
    }
    if (!hasOwnPacks) {
      const packs = isConvertible ? suggested.otherPacks : [];
      this.packEntries = { ...basis, packs, origin: 'suggested' };
    }
    return nextUnit;
  }

  /**
   * Returns the quantities in `basis.unit`. Between units with no conversion,
   * `basis.packSize` states what one pack holds and the others scale with it.
   */
  restateQuantities(basis: UnitBasis): Restatement {
    const results = new Set<UnitChangeResult>();
    if (this.resolveTypedEntries(basis.unit)) results.add('kept');
    const packEntry = this.entries.get('packSize');
    const packSize = packEntry && convertMeasurement(packEntry, basis.unit);
    const target = { ...basis, packSize: packSize ?? basis.packSize };

    const roundedFields = new Set<RestatedField>();
    function restateField(field: RestatedField, entry: Entry): number {
      const { quantity, result } = restateEntry(field, entry, target);
      if (result === 'rounded') roundedFields.add(field);
      results.add(result);
      return quantity;
    }

    const quantities = new Map<QuantityField, number>();
    for (const [field, entry] of this.entries) {
      if (entry.origin === 'typed') continue;
      const quantity = restateField(field, entry);
      if (field !== 'packSize' || packSize) quantities.set(field, quantity);
    }
    const { packs, ...packBasis } = this.packEntries;
    const otherPacks = packs.map(pack => ({
      ...pack,
      size: restateField('otherPacks', { ...packBasis, quantity: pack.size }),
    }));
    return {
      quantities,
      otherPacks,
      roundedFields: [...roundedFields],
      result: UNIT_CHANGE_RESULTS.find(value => results.has(value)) ?? null,
    };
  }

  /** Decides the unit of each number typed in another unit. Returns true when one is relabelled as `unit`. */
  private resolveTypedEntries(unit: string): boolean {
    let isAnyRelabelled = false;
    for (const [field, entry] of this.entries) {
      if (entry.origin !== 'typed' || entry.unit === unit) continue;
      const reference =
        this.initialEntries.get(field) ?? this.initialEntries.get('packSize');
      const isRelabelled = isMeantForUnit(entry, unit, reference);
      this.entries.set(
        field,
        isRelabelled ? { ...entry, unit } : { ...entry, origin: 'known' },
      );
      isAnyRelabelled ||= isRelabelled;
    }
    return isAnyRelabelled;
  }
}
