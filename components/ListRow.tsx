/** @jsxImportSource react */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { type ColorToken, useThemeColors } from '../theme/colors';
import { useIsLargeText } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowProps = AccessibilityProps & {
  title: string;
  titleColor?: ColorToken;
  struckThrough?: boolean;
  /** Follows the title and wraps under it. */
  badge?: ReactNode;
  caption?: string;
  /** An icon tile or a mark. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorToken;
  valueCaption?: string;
  /** Non-interactive content after the text, such as a badge. */
  trailing?: ReactNode;
  /** A small state mark that stays at the end of the row at large text sizes. */
  indicator?: ReactNode;
  /** A control before the row's touch target, such as a `Checkbox`. */
  leadingControl?: ReactNode;
  /** A control after the row's touch target, such as a `NumberStepper`. */
  control?: ReactNode;
  /** Full-width content under the text, such as a `ProgressBar`. */
  children?: ReactNode;
  chevron?: boolean;
  divider?: boolean;
  onPress?: () => void;
  disabled?: boolean;
};

export function ListRow({
  title,
  titleColor,
  struckThrough = false,
  badge,
  caption,
  leading,
  value,
  valueColor,
  valueCaption,
  trailing,
  indicator,
  leadingControl,
  control,
  children,
  chevron = false,
  divider = true,
  ...targetProps
}: ListRowProps) {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const Target = targetProps.onPress ? Touchable : View;
  const isControlStacked = isLargeText && !!control;
  const columnsStyle = valueCaption ? styles.bottomAligned : styles.centered;

  const titleText = (
    <Text
      variant="bodyStrong"
      color={struckThrough ? 'textSecondary' : titleColor}
      style={[styles.title, struckThrough && styles.struckThrough]}
    >
      {title}
    </Text>
  );

  const target = (
    <Target style={styles.target} {...targetProps}>
      {leading}
      <View style={styles.body}>
        <View style={isLargeText ? styles.stacked : columnsStyle}>
          <View style={isLargeText ? styles.fullWidth : styles.flexible}>
            {badge ? (
              <View style={styles.titleLine}>
                {titleText}
                {badge}
              </View>
            ) : (
              titleText
            )}
            {renderCaption(caption)}
          </View>
          {!!(value || valueCaption) && (
            <View style={!isLargeText && styles.valueColumn}>
              {!!value && (
                <Text
                  variant="bodyStrong"
                  color={valueColor}
                  style={!isLargeText && styles.value}
                >
                  {value}
                </Text>
              )}
              {renderCaption(valueCaption)}
            </View>
          )}
          {trailing}
        </View>
        {children}
      </View>
      {indicator}
      {chevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </Target>
  );

  const dividerStyle = divider && {
    borderBottomWidth: 1,
    borderColor: colors.border,
  };
  if (isControlStacked) {
    return (
      <View style={dividerStyle}>
        <View style={styles.row}>
          {leadingControl}
          {target}
        </View>
        <View style={styles.stackedControl}>{control}</View>
      </View>
    );
  }
  return (
    <View style={[styles.row, dividerStyle]}>
      {leadingControl}
      {target}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

function renderCaption(text: string | undefined) {
  if (!text) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 44,
    paddingVertical: 11,
  },
  body: { flex: 1, gap: 6 },
  centered: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  bottomAligned: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  stacked: { alignItems: 'flex-start' },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  valueColumn: { maxWidth: '48%', alignItems: 'flex-end' },
  value: { textAlign: 'right' },
  control: { marginLeft: 8 },
  stackedControl: { alignItems: 'flex-end', paddingBottom: 8 },
});
