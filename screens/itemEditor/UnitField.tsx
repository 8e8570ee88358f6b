import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { MAX_UNIT_LENGTH } from '../../domain/limits';
import { toUnitIdentifier } from '../../domain/units/unitNames';
import { COUNTED_UNITS, MEASURED_UNITS } from '../../domain/units/units';

const UNIT_OPTIONS = [...MEASURED_UNITS, ...COUNTED_UNITS].map(unit => ({
  value: unit,
  label: unit,
}));

type UnitFieldProps = { value: string; onChange: (unit: string) => void };

function CustomUnitInput({ value, onChange }: UnitFieldProps) {
  const isBuiltIn = UNIT_OPTIONS.some(option => option.value === value);
  const [text, setText] = useState(isBuiltIn ? '' : value);
  const [error, setError] = useState<string>();

  function submitUnit() {
    const unit = text.trim() === value ? value : toUnitIdentifier(text.trim());
    if (unit === '') setError('Enter a unit, such as tub');
    else if (unit.length > MAX_UNIT_LENGTH) {
      setError(`Use up to ${MAX_UNIT_LENGTH} characters`);
    } else onChange(unit);
  }

  return (
    <TextField
      label="Or your own unit"
      placeholder="tub, sachet…"
      value={text}
      error={error}
      autoCapitalize="none"
      onChangeText={setText}
      onSubmitEditing={submitUnit}
      action={
        <IconButton
          icon={Check}
          label="Use this unit"
          variant="plain"
          onPress={submitUnit}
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
        label="Unit"
        valueText={value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Unit"
          options={UNIT_OPTIONS}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          footer={
            <CustomUnitInput
              value={value}
              onChange={unit => {
                setIsOpen(false);
                onChange(unit);
              }}
            />
          }
        />
      )}
    </>
  );
}
