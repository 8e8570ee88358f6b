import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = {
  label: string;
  labelColor?: ColorToken;
  hint?: string;
  /** Replaces `hint` and is announced to screen readers. */
  error?: string;
};

/** Returns the classes of the outlined box that text and picker fields share. */
export function getFieldBoxClassName(hasError: boolean, isFocused = false) {
  const idleBorder = isFocused ? 'border-primary' : 'border-border';
  const border = hasError ? 'border-danger' : idleBorder;
  return clsx(
    'flex-row items-center gap-2 rounded-field border bg-surface',
    border,
  );
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  labelColor = 'textSecondary',
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className="gap-1.5">
      <Text variant="label" color={labelColor}>
        {label}
      </Text>
      {children}
      {!!error && (
        <View accessible role="alert" className="flex-row items-center gap-1.5">
          <Icon icon={CircleAlert} color="danger" size={15} />
          <Text variant="caption" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
