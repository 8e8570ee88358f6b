import { t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { Keyboard, View } from 'react-native';
import { Field, type FieldProps, getFieldBoxClassName } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerFieldProps = FieldProps & {
  valueText: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
  /** Shows a clear button while `valueText` is set. */
  onClear?: () => void;
};

/** A field that shows a value and opens a picker when pressed. */
export function PickerField({
  valueText,
  placeholder = t`Choose`,
  icon = ChevronDown,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const displayText = valueText || placeholder;
  const isClearable = !!valueText && !!onClear;
  return (
    <Field {...fieldProps}>
      <View className={getFieldBoxClassName(!!fieldProps.error)}>
        <Touchable
          aria-label={`${fieldProps.label}, ${displayText}`}
          accessibilityHint={fieldProps.error ?? fieldProps.hint}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          className={clsx(
            'flex-1 flex-row items-center gap-1 py-[13px] pl-3.5',
            !isClearable && 'pr-3',
          )}
        >
          <Text
            variant="bodyStrong"
            color={valueText ? 'textPrimary' : 'textSecondary'}
            className="flex-1"
          >
            {displayText}
          </Text>
          {!isClearable && <Icon icon={icon} color="textSecondary" size={18} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon={X}
            label={t`Clear ${{ label: fieldProps.label }}`}
            variant="plain"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
