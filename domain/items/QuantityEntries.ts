import { getConversionFactor } from '../units/units';
import type { ItemInput, Pack } from './item';
import { convertMeasurement, type Measurement } from './itemEditing';
import { getUnitFactor, type UnitBasis } from './packs';
import { scaleQuantity } from './unitChange';

const QUANTITY_FIELDS = [
  'packSize',
  'weeklyUse',
  'pantryQty',
  'reserveQty',
  'longTermGoal',
] as const;
export type QuantityField = (typeof QUANTITY_FIELDS)[number];

/** What a unit change did to the quantities, from the most to the least in need of a check. */
const UNIT_CHANGE_RESULTS = [
  'unconverted',
  'kept',
  'rounded',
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

function restateQuantity(
  quantity: number,
  source: UnitBasis,
  target: UnitBasis,
): { quantity: number; result: UnitChangeResult } {
  const converted = convertMeasurement({ ...source, quantity }, target.unit);
  if (!converted) {
    const factor = getUnitFactor(source, target);
    return { quantity: scaleQuantity(quantity, factor), result: 'unconverted' };
  }
  const result = converted.isApproximate ? 'rounded' : 'converted';
  return { quantity: converted.quantity, result };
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
    const pack = packEntry && convertMeasurement(packEntry, basis.unit);
    const target = { ...basis, packSize: pack?.quantity ?? basis.packSize };

    const quantities = new Map<QuantityField, number>();
    for (const [field, entry] of this.entries) {
      if (entry.origin === 'typed') continue;
      const restated = restateQuantity(entry.quantity, entry, target);
      results.add(restated.result);
      if (field !== 'packSize' || pack) {
        quantities.set(field, restated.quantity);
      }
    }
    const otherPacks = this.packEntries.packs.map(otherPack => ({
      ...otherPack,
      size: restateQuantity(otherPack.size, this.packEntries, target).quantity,
    }));
    const result = UNIT_CHANGE_RESULTS.find(value => results.has(value));
    return { quantities, otherPacks, result: result ?? null };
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
