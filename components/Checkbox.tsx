/** @jsxImportSource react */
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The round mark alone. The control that contains it exposes the state. */
export function CheckMark({ checked }: { checked: boolean }) {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.mark,
        checked
          ? { backgroundColor: colors.primary }
          : { borderWidth: 2, borderColor: colors.textSecondary },
      ]}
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
      style={styles.target}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
  },
  target: {
    width: 44,
    justifyContent: 'center',
    marginLeft: -6,
    paddingLeft: 6,
  },
});
