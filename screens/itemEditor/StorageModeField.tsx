import { useWatch } from 'react-hook-form';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import type { ItemFormProps } from './useItemForm';

const MODE_FIELD_LABEL = 'How you keep it';
const MODE_OPTIONS = [
  { value: 'fresh', label: 'Fresh' },
  { value: 'rotating', label: 'Rotating' },
  { value: 'longTerm', label: 'Long-term' },
] as const;
const MODE_HINTS = {
  fresh: 'Bought as you need it, with no reserve.',
  rotating: 'You eat it and keep a reserve, oldest first.',
  longTerm: 'Sealed and stored for years, not eaten each week.',
};
const SWITCH_CAPTION = 'Turn off to buy it only as you need it';

export function StorageModeField({
  form: { control },
  controller,
}: ItemFormProps) {
  const [kind, storageMode] = useWatch({
    control,
    name: ['kind', 'storageMode'],
  });

  if (kind === 'supply' && storageMode !== 'longTerm') {
    return (
      <SwitchRow
        aria-label="Keep a reserve"
        accessibilityHint={SWITCH_CAPTION}
        title="Keep a reserve"
        caption={SWITCH_CAPTION}
        checked={storageMode === 'rotating'}
        onChange={checked =>
          controller.changeStorageMode(checked ? 'rotating' : 'fresh')
        }
      />
    );
  }
  return (
    <Field label={MODE_FIELD_LABEL} hint={MODE_HINTS[storageMode]}>
      <SegmentedControl
        label={MODE_FIELD_LABEL}
        options={MODE_OPTIONS}
        value={storageMode}
        onChange={mode => controller.changeStorageMode(mode)}
      />
    </Field>
  );
}
