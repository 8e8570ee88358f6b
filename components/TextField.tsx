import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps, getFieldBoxClassName } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'className' | 'style'> & {
    prefix?: string;
    suffix?: string;
    /** A plain `IconButton` at the end of the box. */
    action?: ReactNode;
  };

export function TextField({
  label,
  labelColor,
  hint,
  error,
  prefix,
  suffix,
  action,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const description = [prefix, suffix, error ?? hint].filter(Boolean);
  return (
    <Field label={label} labelColor={labelColor} hint={hint} error={error}>
      <View
        className={clsx(
          getFieldBoxClassName(!!error, isFocused),
          action ? 'pl-3.5' : 'px-3.5',
        )}
      >
        {!!prefix && <Text color="textSecondary">{prefix}</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={description.join(', ')}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          textAlignVertical={inputProps.multiline ? 'top' : undefined}
          weight={inputProps.multiline ? 'medium' : 'semibold'}
          className={clsx(
            'min-w-11 flex-1',
            inputProps.multiline ? 'h-56 py-3' : 'min-h-[46px]',
          )}
          {...inputProps}
        />
        {!!suffix && (
          <Text
            variant="caption"
            color="textSecondary"
            className="max-w-[55%] text-right"
          >
            {suffix}
          </Text>
        )}
        {action}
      </View>
    </Field>
  );
}
