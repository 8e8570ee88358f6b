import type { ItemKind } from '../../domain/items/categories';
import { parseDecimal } from '../../domain/common/decimal';
import type { ItemInput, Pack, StorageMode } from '../../domain/items/item';
import {
  getCategoryForKind,
  getPackWeeks,
  invertPackRate,
  type Measurement,
} from '../../domain/items/itemEditing';
import type {
  ItemQuantities,
  QuantityField,
} from '../../domain/items/itemQuantities';
import type { UnitBasis } from '../../domain/items/packs';
import type {
  QuantityEntries,
  UnitChangeResult,
} from '../../domain/items/QuantityEntries';
import { convertCalorieLabel } from '../../domain/items/unitChange';
import { refreshSizedLabel } from '../../domain/nutrition/sizedLabel';
import type { FieldFormats } from '../common/packs/useFieldFormats';
import { DEFAULT_SHELF_LIFE_UNITS, toFormValues } from './formValues';
import {
  type ItemForm,
  type ItemFormValues,
  getSmallerUnitMessage,
} from './itemFormSchema';

type ControllerOptions = {
  form: ItemForm;
  entries: QuantityEntries;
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

  constructor({ form, entries, formats }: ControllerOptions) {
    this.form = form;
    this.formats = formats;
    this.entries = entries;
    this.initialBasis = this.getBasis();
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

  /** Returns `fields`, which were read from the form's text, with the unrounded quantities that they show. */
  resolveQuantities<Fields extends ItemQuantities>(fields: Fields): Fields {
    return this.entries.resolveQuantities(fields);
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

  /** Returns the pack size and the two linked rates. Invalid text counts as 0. */
  readPackRate(values: ItemFormValues) {
    return this.resolveQuantities({
      packSize: parseDecimal(values.packSize) ?? 0,
      weeklyUse: parseDecimal(values.weeklyUse) ?? 0,
      packWeeks: parseDecimal(values.packWeeks) ?? 0,
    });
  }

  /** Returns null when no quantity has been entered. */
  changeUnit(unit: string): UnitChangeResult | null {
    this.setValues({ unit });
    const result = this.restateQuantities();
    this.validatePackSizes();
    return result;
  }

  /** Marks each pack that is too small for the unit, until it is typed. Returns true when there is none. */
  validatePackSizes(): boolean {
    const invalidFields = this.entries.restateQuantities(
      this.getBasis(),
    ).tooSmallFields;
    for (const field of invalidFields) {
      this.form.setError(field, { message: getSmallerUnitMessage() });
    }
    return invalidFields.length === 0;
  }

  /** Returns `typedDraft` with its calorie label for its unit, name and category. */
  restateCalorieLabel(typedDraft: ItemInput): ItemInput {
    const draft = this.resolveQuantities(typedDraft);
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

  setOtherPacks(packs: Pack[]): void {
    const { otherPacks } = this.resolveQuantities({ otherPacks: packs });
    this.entries.setOtherPacks(otherPacks, this.getBasis());
    this.setValues({ otherPacks });
  }

  setUsualPack({ size, price, barcode }: Pack): void {
    this.setValues({
      packSize: this.formats.formatQuantity(size),
      packPrice: this.formats.formatPrice(price),
      barcode: barcode ?? '',
    });
    const basis = this.getBasis();
    this.entries.setQuantity('packSize', basis.packSize, basis, 'known');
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
    return this.resolveQuantities({
      unit,
      packSize: parseDecimal(packSize) || 1,
    });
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
    const { packSize, weeklyUse, packWeeks } = this.readPackRate(values);
    this.setValues(
      this.rateField === 'weeklyUse'
        ? { packWeeks: formatQuantity(getPackWeeks(packSize, weeklyUse)) }
        : { weeklyUse: formatQuantity(invertPackRate(packSize, packWeeks)) },
    );
    if (this.form.getFieldState('packWeeks').invalid) {
      void this.form.trigger('packWeeks');
    }
  }
}
