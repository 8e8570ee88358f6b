import { msg, t } from '@lingui/core/macro';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FormDecimalField } from '../../components/FormDecimalField';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SheetModal } from '../../components/SheetModal';
import type { StorageLocation } from '../../domain/household/household';
import { ITEM_KINDS } from '../../domain/items/categories';
import { getStorageMode } from '../../domain/items/item';
import { MAX_LOCATION_NAME_LENGTH } from '../../domain/limits';
import type { ItemOverride } from '../../domain/spreadsheet/planning/types';
import type { ImportedItem } from '../../domain/spreadsheet/types';
import { useDecimalInputFormat } from '../../hooks/useDecimalInputFormat';
import { inflectUnit } from '../../i18n/labels';
import { joinLabels } from '../../i18n/lists';
import { createNumberTextSchema } from '../common/formSchemas';
import { formatKind, formatStorageMode } from './fieldLabels';
import { listLocationNames } from './itemDescriptions';

const STORAGE_MODES = ['fresh', 'rotating', 'longTerm'] as const;
const STORAGE_MODE_HINTS = {
  fresh: msg`Bought as you need it, with no reserve.`,
  rotating: msg`Used every week, with a reserve behind it.`,
  longTerm: msg`Put away for years, and not used each week.`,
};

const formSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  storageMode: z.enum(STORAGE_MODES),
  packSize: createNumberTextSchema({ positive: true }),
  location: z
    .string()
    .trim()
    .max(MAX_LOCATION_NAME_LENGTH, {
      error: () =>
        t`Use up to ${{ maxLength: MAX_LOCATION_NAME_LENGTH }} characters`,
    }),
});

type ItemOverrideSheetProps = {
  /** The item as the import would save it. */
  item: ImportedItem;
  locations: readonly StorageLocation[];
  onChange: (override: ItemOverride) => void;
  onClose: () => void;
};

export function ItemOverrideSheet({
  item,
  locations,
  onChange,
  onClose,
}: ItemOverrideSheetProps) {
  const formatInput = useDecimalInputFormat();
  const locationNames = listLocationNames(item, locations);
  const hasSeveralLocations = locationNames.length > 1;
  const initialValues = {
    kind: item.kind,
    storageMode: getStorageMode(item),
    packSize: item.packSize,
    location: hasSeveralLocations ? '' : (locationNames[0] ?? ''),
  };
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialValues, packSize: formatInput(item.packSize) },
  });
  const kind = useWatch({ control, name: 'kind' });

  function applyOverride(override: ItemOverride) {
    onChange(override);
    onClose();
  }

  const submit = handleSubmit(values => {
    const changes = Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name as keyof typeof values],
    );
    if (changes.length > 0) applyOverride(Object.fromEntries(changes));
    else onClose();
  });

  return (
    <SheetModal
      title={item.name}
      onClose={onClose}
      footer={
        <>
          <Button label={t`Done`} onPress={() => void submit()} />
          <Button
            label={t`Leave it out`}
            variant="text"
            size="compact"
            onPress={() => applyOverride({ isExcluded: true })}
          />
        </>
      }
    >
      <Field label={t`Food or supply`}>
        <SegmentedControl
          label={t`Food or supply`}
          options={ITEM_KINDS.map(value => ({
            value,
            label: formatKind(value),
          }))}
          value={kind}
          onChange={value => {
            setValue('kind', value);
            if (value === 'supply' && getValues('storageMode') === 'longTerm') {
              setValue('storageMode', 'rotating');
            }
          }}
        />
      </Field>
      <Controller
        control={control}
        name="storageMode"
        render={({ field }) => (
          <Field
            label={t`How it’s kept`}
            hint={t(STORAGE_MODE_HINTS[field.value])}
          >
            <SegmentedControl
              label={t`How it’s kept`}
              options={STORAGE_MODES.filter(
                value => kind === 'food' || value !== 'longTerm',
              ).map(value => ({
                value,
                label: formatStorageMode(kind, value),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormDecimalField
        control={control}
        name="packSize"
        label={t`Pack size`}
        suffix={inflectUnit(item.packSize, item.unit)}
      />
      <FormTextField
        control={control}
        name="location"
        label={t`Location`}
        placeholder={
          hasSeveralLocations ? joinLabels(locationNames) : t`No location`
        }
        hint={
          hasSeveralLocations
            ? t`Type one location to put it all there.`
            : undefined
        }
      />
    </SheetModal>
  );
}
