import type { ComponentRef, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useThemeColors } from '../theme/colors';
import { MAX_FONT_SCALE } from '../theme/layout';
import { FONTS } from '../theme/typography';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;
export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<TextInputHandle>;
  weight?: 'medium' | 'semibold' | 'bold';
};

/** A bare input in the app's typeface and colours. */
export function TextInput({
  weight = 'semibold',
  style,
  ...inputProps
}: TextInputProps) {
  const colors = useThemeColors();
  return (
    <NativeTextInput
      // iOS number pads have no return key; React Native adds a Done bar to them when this is set.
      returnKeyType="done"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      cssInterop={inputProps.className !== undefined}
      style={[
        styles.input,
        { color: colors.textPrimary, fontFamily: FONTS[weight] },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, paddingVertical: 8, fontSize: 15 },
});
