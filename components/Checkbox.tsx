import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The round mark alone. The control that contains it exposes the state. */
export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <View
      className={clsx(
        'h-[26px] w-[26px] items-center justify-center rounded-full',
        checked ? 'bg-primary' : 'border-2 border-text-secondary',
      )}
    >
      {checked && (
        <Icon icon={Check} color="onPrimary" size={16} strokeWidth={2.5} />
      )}
    </View>
  );
}

type CheckboxProps = {
  /** The accessible name. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
};

/** A checkbox with its own touch target, for a row that has another press action. */
export function Checkbox({
  label,
  checked,
  onChange,
  disabled,
}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className="-ml-1.5 w-11 justify-center pl-1.5"
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}
