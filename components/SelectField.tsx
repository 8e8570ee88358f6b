import { useState } from 'react';
import type { ChoiceValue } from './choice';
import type { FieldProps } from './Field';
import { OptionSheet, type SheetOption } from './OptionSheet';
import { PickerField } from './PickerField';

type SelectFieldProps<Value extends ChoiceValue> = FieldProps & {
  options: readonly SheetOption<Value>[];
  /** A value that is not among `options` is displayed as it is. */
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
};

export function SelectField<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        valueText={selectedOption?.label ?? value?.toString()}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
