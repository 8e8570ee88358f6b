import type { ItemKind } from '../../domain/items/categories';
import { parseDecimal } from '../../domain/common/decimal';
import type { ItemInput } from '../../domain/items/item';
import {
  convertMeasurement,
  getCategoryForKind,
  invertPackRate,
  type Measurement,
} from '../../domain/items/itemEditing';
import {
  type ItemForm,
  type ItemFormValues,
  shelfLifeTextSchema,
} from './itemFormSchema';

const QUANTITY_FIELDS = [
  'packSize',
  'weeklyUse',
  'pantryQty',
  'reserveQty',
] as const;

export type QuantityFieldName = (typeof QUANTITY_FIELDS)[number];

/** What a unit change did to the quantities, from the most to the least in need of a check. */
const UNIT_CHANGE_RESULTS = ['unconverted', 'rounded', 'converted'] as const;
export type UnitChangeResult = (typeof UNIT_CHANGE_RESULTS)[number];

type ControllerOptions = {
  form: ItemForm;
  /** The stored item, or the prefilled fields of a new one. */
  knownFields: Partial<ItemInput>;
  isNew: boolean;
  formatField: (value: number) => string;
};

/** Applies the edits that affect more than one field of the item form. */
export class ItemFormController {
  private readonly form: ItemForm;
  private readonly isNew: boolean;
  private readonly formatField: (value: number) => string;
  /**
   * Each entered quantity in the unit that it was entered in. Converting from
   * these keeps rounding from accumulating over several unit changes. Null marks
   * text that is never converted. A field at its default has no entry.
   */
  private readonly sources = new Map<QuantityFieldName, Measurement | null>();
  /** The one of the two linked fields that was entered last. The other is derived from it. */
  private rateField: 'weeklyUse' | 'packWeeks' = 'weeklyUse';
  private isPackSizeEntered: boolean;

  constructor({ form, knownFields, isNew, formatField }: ControllerOptions) {
    this.form = form;
    this.isNew = isNew;
    this.formatField = formatField;
    this.isPackSizeEntered = knownFields.packSize !== undefined;
    const unit = form.getValues('unit');
    for (const field of QUANTITY_FIELDS) {
      const quantity = knownFields[field];
      if (quantity) this.sources.set(field, { quantity, unit });
    }
  }

  setValues(values: Partial<ItemFormValues>): void {
    for (const [name, value] of Object.entries(values)) {
      const field = name as keyof ItemFormValues;
      this.form.setValue(field, value, {
        shouldDirty: true,
        shouldValidate: this.form.getFieldState(field).invalid,
      });
    }
  }

  /** A number typed for a new item may be meant for a unit not yet chosen, so it is never converted. */
  recordTypedQuantity(field: QuantityFieldName): void {
    const { unit, [field]: text } = this.form.getValues();
    const quantity = parseDecimal(text);
    if (text.trim() === '' || quantity === 0) this.sources.delete(field);
    else if (this.isNew || quantity === null) this.sources.set(field, null);
    else this.sources.set(field, { quantity, unit });

    if (field === 'packSize') this.isPackSizeEntered = true;
    if (field === 'weeklyUse') this.rateField = field;
    this.updateDerivedRate();
  }

  recordTypedPackWeeks(): void {
    this.rateField = 'packWeeks';
    this.sources.delete('weeklyUse');
    this.updateDerivedRate();
  }

  /** Returns null when the unit is the same or no quantity has been entered. */
  changeUnit(unit: string): UnitChangeResult | null {
    if (unit === this.form.getValues('unit')) return null;
    const results = new Set<UnitChangeResult>();
    for (const [field, source] of this.sources) {
      const converted = source && convertMeasurement(source, unit);
      if (converted) {
        this.setValues({ [field]: this.formatField(converted.quantity) });
        results.add(converted.isApproximate ? 'rounded' : 'converted');
      } else {
        results.add('unconverted');
      }
    }
    this.setValues({ unit });
    this.updateDerivedRate();
    return UNIT_CHANGE_RESULTS.find(result => results.has(result)) ?? null;
  }

  changeKind(kind: ItemKind): void {
    const category = getCategoryForKind(this.form.getValues('category'), kind);
    this.setValues({ kind, category });
  }

  /** The shelf life is hidden without a reserve, where invalid text in it could not be corrected. */
  changeKeepsReserve(keepsReserve: boolean): void {
    const shelfLifeText = this.form.getValues('shelfLifeMonths');
    if (!shelfLifeTextSchema.safeParse(shelfLifeText).success) {
      this.form.resetField('shelfLifeMonths');
    }
    this.setValues({ keepsReserve });
  }

  /** A typed or scanned pack size keeps its unit. Returns the result of the unit change. */
  applySuggestion(suggested: ItemInput): UnitChangeResult | null {
    const { name, category, keepsReserve, packSize, unit } = suggested;
    const shelfLifeMonths = this.formatField(suggested.shelfLifeMonths ?? 0);
    this.setValues({ name, category, keepsReserve, shelfLifeMonths });
    if (this.isPackSizeEntered) return null;

    this.sources.delete('packSize');
    const result = this.changeUnit(unit);
    this.sources.set('packSize', { quantity: packSize, unit });
    this.setValues({ packSize: this.formatField(packSize) });
    this.updateDerivedRate();
    return result;
  }

  private updateDerivedRate(): void {
    const values = this.form.getValues();
    const derivedRate = invertPackRate(
      parseDecimal(values.packSize) ?? 0,
      parseDecimal(values[this.rateField]) ?? 0,
    );
    const derivedField =
      this.rateField === 'weeklyUse' ? 'packWeeks' : 'weeklyUse';
    this.setValues({ [derivedField]: this.formatField(derivedRate) });
  }
}
