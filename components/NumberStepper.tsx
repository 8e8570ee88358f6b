/** @jsxImportSource react */
import { t } from '@lingui/core/macro';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDecimals, parseDecimal } from '../domain/common/decimal';
import { useThemeColors } from '../theme/colors';
import { useFontScale } from '../theme/layout';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { Touchable } from './Touchable';

const MAX_DIGIT_WIDTH = 11;
const MEAN_DIGIT_WIDTH = 9.5;
const MIN_INPUT_WIDTH = 26;
const INCOMPLETE_DECIMAL_PATTERN = /^[.,]?$/;
const INTEGER_PATTERN = /^\d*$/;

type NumberStepperProps = {
  /** The accessible name of the input. The buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  /** Runs on each step and keystroke, always with a value from `min` to `max`. */
  onChange: (value: number) => void;
  min?: number;
  max: number;
  step?: number;
  /** Writes a value with the phone's decimal separator. With it, the input accepts up to two decimals. */
  formatDecimal?: (value: number) => string;
  prefix?: string;
  suffix?: string;
  disabled?: boolean;
};

type StepButtonProps = {
  sign: 'minus' | 'plus';
  label: string;
  disabled: boolean;
  onPress: () => void;
};

/** Draws its sign with views, because two SVG icons cost as much as the rest of a list row. */
function StepButton({ sign, label, ...touchableProps }: StepButtonProps) {
  const backgroundColor = useThemeColors().textPrimary;
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <View style={[styles.horizontalBar, { backgroundColor }]} />
      {sign === 'plus' && (
        <View style={[styles.verticalBar, { backgroundColor }]} />
      )}
    </Touchable>
  );
}

/** Keeps the digits next to their prefix or suffix. */
function getTextAlign(prefix?: string, suffix?: string) {
  if (prefix) return 'left';
  return suffix ? 'right' : 'center';
}

export const NumberStepper = memo(function NumberStepper({
  label,
  value,
  onChange,
  min = 0,
  max,
  step = 1,
  formatDecimal,
  prefix,
  suffix,
  disabled = false,
}: NumberStepperProps) {
  const colors = useThemeColors();
  const fontScale = useFontScale();
  const [draftText, setDraftText] = useState<string | null>(null);
  const formatValue = formatDecimal ?? String;
  const text = draftText ?? formatValue(value);
  const scaledLength = text.length * fontScale;
  const inputWidth = Math.max(MIN_INPUT_WIDTH, scaledLength * MAX_DIGIT_WIDTH);
  // Equals the unused width beside the digits, which centres them together with the prefix or suffix.
  const affixMargin = inputWidth - scaledLength * MEAN_DIGIT_WIDTH;
  const clampValue = (candidate: number) =>
    Math.min(Math.max(candidate, min), max);

  function applyStep(delta: number) {
    setDraftText(null);
    onChange(clampValue(addDecimals(value, delta)));
  }

  function applyText(nextText: string) {
    if (!formatDecimal && !INTEGER_PATTERN.test(nextText)) return;
    const typedValue = parseDecimal(nextText);
    if (typedValue !== null) {
      // Text below `min` stays, because it may be the first digits of a valid value.
      setDraftText(typedValue > max ? formatValue(max) : nextText);
      onChange(clampValue(typedValue));
    } else if (INCOMPLETE_DECIMAL_PATTERN.test(nextText)) {
      setDraftText(nextText);
    }
  }

  return (
    <View style={styles.stepper}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]} />
      <StepButton
        sign="minus"
        label={t`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => applyStep(-step)}
      />
      {!!prefix && <Text style={{ marginLeft: affixMargin }}>{prefix}</Text>}
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={applyText}
        onBlur={() => setDraftText(null)}
        readOnly={disabled}
        keyboardType={formatDecimal ? 'decimal-pad' : 'number-pad'}
        selectTextOnFocus
        weight="bold"
        style={[
          styles.input,
          { textAlign: getTextAlign(prefix, suffix), width: inputWidth },
        ]}
      />
      {!!suffix && (
        <Text style={[styles.suffix, { marginRight: affixMargin }]}>
          {suffix}
        </Text>
      )}
      <StepButton
        sign="plus"
        label={t`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => applyStep(step)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  track: {
    position: 'absolute',
    top: 3,
    right: 0,
    bottom: 3,
    left: 0,
    borderRadius: 9999,
  },
  button: { width: 44, alignItems: 'center', justifyContent: 'center' },
  horizontalBar: {
    position: 'absolute',
    width: 11,
    height: 1.6,
    borderRadius: 0.8,
  },
  verticalBar: {
    position: 'absolute',
    width: 1.6,
    height: 11,
    borderRadius: 0.8,
  },
  input: { position: 'relative', minHeight: 44 },
  suffix: { marginLeft: 4 },
});
