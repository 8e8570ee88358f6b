import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import type { ItemFormProps } from './useItemForm';

const getModeOptions = () =>
  [
    { value: 'fresh', label: t`Fresh` },
    {
      value: 'rotating',
      label: t({
        message: 'Rotating',
        comment:
          'Food that is eaten and replaced, oldest first. One of three short options',
      }),
    },
    { value: 'longTerm', label: t`Long-term` },
  ] as const;
const getModeHints = () => ({
  fresh: t`Bought as you need it, with no reserve.`,
  rotating: t`You eat it and keep a reserve, oldest first.`,
  longTerm: t`Sealed and stored for years, not eaten each week.`,
});

export function StorageModeField({
  form: { control },
  controller,
}: ItemFormProps) {
  const [kind, storageMode] = useWatch({
    control,
    name: ['kind', 'storageMode'],
  });

  if (kind === 'supply' && storageMode !== 'longTerm') {
    const caption = t`Turn off to buy it only as you need it`;
    return (
      <SwitchRow
        aria-label={t`Keep a reserve`}
        accessibilityHint={caption}
        title={t`Keep a reserve`}
        caption={caption}
        checked={storageMode === 'rotating'}
        onChange={checked =>
          controller.changeStorageMode(checked ? 'rotating' : 'fresh')
        }
      />
    );
  }
  const label = t`How you keep it`;
  return (
    <Field label={label} hint={getModeHints()[storageMode]}>
      <SegmentedControl
        label={label}
        options={getModeOptions()}
        value={storageMode}
        onChange={mode => controller.changeStorageMode(mode)}
      />
    </Field>
  );
}
