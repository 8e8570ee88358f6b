import type { PropsWithChildren } from 'react';
import type { ChoiceOption, ChoiceValue } from './choice';
import { Touchable } from './Touchable';

type RadioOptionProps<Value extends ChoiceValue> = PropsWithChildren<{
  option: ChoiceOption<Value>;
  checked: boolean;
  onSelect: (value: Value) => void;
  className?: string;
}>;

/** The touch target and accessibility state of one option in a radio group. */
export function RadioOption<Value extends ChoiceValue>({
  option,
  checked,
  onSelect,
  ...contentProps
}: RadioOptionProps<Value>) {
  return (
    <Touchable
      role="radio"
      aria-label={option.accessibleName ?? option.label}
      aria-checked={checked}
      onPress={() => onSelect(option.value)}
      {...contentProps}
    />
  );
}
