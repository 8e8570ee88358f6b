import { cssInterop } from 'nativewind';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

function DimmingPressable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        isDimmed && styles.dimmed,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
      cssInterop={false}
    />
  );
}

// NativeWind cannot merge classes into the style function of a Pressable.
cssInterop(DimmingPressable, { className: 'style' });

/** The base of every control: a button role, a 44 pt minimum height, and dimming while pressed or disabled. */
export function Touchable(touchableProps: TouchableProps) {
  return (
    <DimmingPressable
      {...touchableProps}
      cssInterop={touchableProps.className !== undefined}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44 },
  dimmed: { opacity: 0.4 },
  pressed: { opacity: 0.6 },
});
