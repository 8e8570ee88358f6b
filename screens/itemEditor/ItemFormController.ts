import type { ItemKind } from '../../domain/items/categories';
import { parseDecimal } from '../../domain/common/decimal';
import type { ItemInput, Pack, StorageMode } from '../../domain/items/item';
import {
  getCategoryForKind,
  getPackWeeks,
  invertPackRate,
  type Measurement,
} from '../../domain/items/itemEditing';
import type { UnitBasis } from '../../domain/items/packs';
import {
  QuantityEntries,
  type QuantityField,
  type UnitChangeResult,
} from '../../domain/items/QuantityEntries';
import { convertCalorieLabel } from '../../domain/items/unitChange';
import { refreshSizedLabel } from '../../domain/nutrition/sizedLabel';
import type { FieldFormats } from '../common/packs/useFieldFormats';
import { DEFAULT_SHELF_LIFE_UNITS, toFormValues } from './formValues';
import {
  getHiddenFields,
  type ItemForm,
  type ItemFormValues,
  getSmallerUnitMessage,
} from './itemFormSchema';

type ControllerOptions = {
  form: ItemForm;
  /** The stored item, or the prefilled fields of a new one. */
  knownFields: Partial<ItemInput>;
  formats: FieldFormats;
};

/** Applies the edits that affect more than one field of the item form. */
export class ItemFormController {
  private readonly form: ItemForm;
  private readonly formats: FieldFormats;
  private readonly entries: QuantityEntries;
  private readonly initialBasis: UnitBasis;
  /** The one of the two linked fields that was entered last. The other is derived from it. */
  private rateField: 'weeklyUse' | 'packWeeks' = 'weeklyUse';

  constructor({ form, knownFields, formats }: ControllerOptions) {
    this.form = form;
    this.formats = formats;
    this.initialBasis = this.getBasis();
    this.entries = new QuantityEntries(knownFields, this.initialBasis);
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

  /** Returns null while the pack size is only a default or a suggestion. */
  getEnteredPackSize(): Measurement | null {
    const { packSize: quantity, unit } = this.getBasis();
    return this.entries.isEntered('packSize') ? { quantity, unit } : null;
  }

  recordTypedQuantity(field: QuantityField): void {
    const quantity = parseDecimal(this.form.getValues(field));
    this.entries.setQuantity(field, quantity, this.getBasis(), 'typed');
    if (field === 'weeklyUse') this.rateField = field;
    if (field === 'packSize' && quantity) this.restateQuantities();
    else this.updateDerivedRate();
  }

  recordTypedPackWeeks(): void {
    this.rateField = 'packWeeks';
    this.entries.setQuantity('weeklyUse', null, this.getBasis(), 'typed');
    this.updateDerivedRate();
  }

  /** Returns null when no quantity has been entered. */
  changeUnit(unit: string): UnitChangeResult | null {
    this.setValues({ unit });
    const result = this.restateQuantities();
    this.validateRounding();
    return result;
  }

  /** Marks each visible quantity that the unit rounds too much, until it is typed. Returns true when there is none. */
  validateRounding(): boolean {
    const hiddenFields = getHiddenFields(this.form.getValues('storageMode'));
    const invalidFields = this.entries
      .restateQuantities(this.getBasis())
      .roundedFields.filter(field => !hiddenFields.includes(field));
    for (const field of invalidFields) {
      this.form.setError(field, { message: getSmallerUnitMessage() });
    }
    return invalidFields.length === 0;
  }

  /** Returns `draft` with its calorie label for the draft's unit, name and category. */
  restateCalorieLabel(draft: ItemInput): ItemInput {
    const { calorieLabel: label } = draft;
    const calorieLabel = convertCalorieLabel(label, this.initialBasis, draft);
    return { ...draft, calorieLabel: refreshSizedLabel(calorieLabel, draft) };
  }

  /** Only food is kept in long-term storage. */
  changeKind(kind: ItemKind): void {
    const { category, storageMode } = this.form.getValues();
    this.setValues({ kind, category: getCategoryForKind(category, kind) });
    if (kind === 'supply' && storageMode === 'longTerm') {
      this.changeStorageMode('rotating');
    }
  }

  changeStorageMode(storageMode: StorageMode): void {
    this.setValues({ storageMode });
    if (this.form.getValues('shelfLife').trim() === '') {
      this.setValues({ shelfLifeUnit: DEFAULT_SHELF_LIFE_UNITS[storageMode] });
    }
  }

  setOtherPacks(otherPacks: Pack[]): void {
    this.entries.setOtherPacks(otherPacks, this.getBasis());
    this.setValues({ otherPacks });
  }

  setUsualPack({ size, price, barcode }: Pack): void {
    this.setValues({
      packSize: this.formats.formatQuantity(size),
      packPrice: this.formats.formatPrice(price),
      barcode: barcode ?? '',
    });
    this.entries.setQuantity('packSize', size, this.getBasis(), 'known');
    this.updateDerivedRate();
  }

  applySuggestion(suggested: ItemInput): void {
    const { name, category, catalogKey, storageMode, ...values } = toFormValues(
      suggested,
      this.formats,
    );
    this.setValues({
      name,
      category,
      catalogKey,
      storageMode,
      shelfLife: values.shelfLife,
      shelfLifeUnit: values.shelfLifeUnit,
      unit: this.entries.applySuggestion(suggested, this.getBasis().unit),
    });
    this.restateQuantities();
  }

  private getBasis(): UnitBasis {
    const { unit, packSize } = this.form.getValues();
    return { unit, packSize: parseDecimal(packSize) || 1 };
  }

  private restateQuantities(): UnitChangeResult | null {
    const { quantities, otherPacks, result } = this.entries.restateQuantities(
      this.getBasis(),
    );
    for (const [field, quantity] of quantities) {
      this.setValues({ [field]: this.formats.formatQuantity(quantity) });
    }
    this.setValues({ otherPacks });
    this.updateDerivedRate();
    return result;
  }

  private updateDerivedRate(): void {
    const values = this.form.getValues();
    const { formatQuantity } = this.formats;
    const packSize = parseDecimal(values.packSize) ?? 0;
    const rate = parseDecimal(values[this.rateField]) ?? 0;
    this.setValues(
      this.rateField === 'weeklyUse'
        ? { packWeeks: formatQuantity(getPackWeeks(packSize, rate)) }
        : { weeklyUse: formatQuantity(invertPackRate(packSize, rate)) },
    );
    if (this.form.getFieldState('packWeeks').invalid) {
      void this.form.trigger('packWeeks');
    }
  }
}
