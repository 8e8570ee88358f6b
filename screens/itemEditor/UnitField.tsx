import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { MAX_UNIT_LENGTH } from '../../domain/limits';
import { parseTypedUnit } from '../../domain/units/typedUnit';
import { COUNTED_UNITS, MEASURED_UNITS } from '../../domain/units/units';
import { inflectUnit } from '../../i18n/labels';
import { getLocale } from '../../i18n/locale';

const OFFERED_UNITS = [...MEASURED_UNITS, ...COUNTED_UNITS];

type UnitFieldProps = { value: string; onChange: (unit: string) => void };

export function UnitSheet({
  value,
  onChange,
  onClose,
}: UnitFieldProps & { onClose: () => void }) {
  const [initialText] = useState(OFFERED_UNITS.includes(value) ? '' : value);
  const [text, setText] = useState(initialText);

  /** A selected option is applied after this, and replaces the typed unit. */
  function closeWithTypedUnit() {
    onClose();
    const unit = parseTypedUnit(text, getLocale().language);
    if (text !== initialText && unit !== '') onChange(unit);
  }

  return (
    <OptionSheet
      title={t`Unit`}
      options={OFFERED_UNITS.map(unit => ({
        value: unit,
        label: inflectUnit(1, unit),
      }))}
      value={value}
      onSelect={onChange}
      onClose={closeWithTypedUnit}
      footer={
        <TextField
          label={t`Or your own unit`}
          placeholder={t`bucket, tub, sachet…`}
          value={text}
          maxLength={MAX_UNIT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setText}
          onSubmitEditing={closeWithTypedUnit}
          action={
            <IconButton
              icon={Check}
              label={t`Use this unit`}
              variant="plain"
              onPress={closeWithTypedUnit}
            />
          }
        />
      }
    />
  );
}

export function UnitField({ value, onChange }: UnitFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t`Unit`}
        valueText={inflectUnit(1, value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UnitSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
