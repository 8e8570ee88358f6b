import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { GUTTER, useBottomInset, useIsLargeText } from '../../theme/layout';
import { SHADOWS } from '../../theme/shadows';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useEntranceProgress } from '../useEntranceProgress';
import { type ToastMessage, useToastStore } from './toastStore';

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 8000;
const BOTTOM_GAP = 8;

const APPEARANCES = {
  success: {
    icon: CircleCheck,
    className: 'bg-text-primary',
    color: 'background',
  },
  error: { icon: CircleAlert, className: 'bg-danger', color: 'onDanger' },
} as const;

/** Touches pass through everything except the action button. */
export function Toast({ toast }: { toast: ToastMessage }) {
  const { kind, text, action } = toast;
  const { icon, className, color } = APPEARANCES[kind];
  const store = useToastStore();
  const bottomInset = useBottomInset();
  const isLargeText = useIsLargeText();
  const pinnedHeight = useStore(store, ({ insets }) =>
    Math.max(bottomInset, ...insets.values()),
  );

  useEffect(() => {
    const isBrief = toast.kind === 'success' && !toast.action;
    const timeoutId = setTimeout(
      () => store.setState({ toast: null }),
      isBrief ? SHORT_TIMEOUT_MS : LONG_TIMEOUT_MS,
    );
    AccessibilityInfo.announceForAccessibility(toast.text);
    return () => clearTimeout(timeoutId);
  }, [store, toast]);

  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.9 + 0.1 * progress.get() }],
  }));

  return (
    <KeyboardStickyView
      style={[
        styles.position,
        styles.passThrough,
        { bottom: pinnedHeight + BOTTOM_GAP },
      ]}
    >
      <Animated.View style={[styles.passThrough, entranceStyle]}>
        <View
          role={kind === 'error' ? 'alert' : 'status'}
          className={clsx(
            'rounded-2xl',
            !isLargeText && 'flex-row items-center',
            className,
          )}
          style={[SHADOWS.floating, styles.passThrough]}
        >
          <View
            style={styles.inert}
            className={clsx(
              'flex-row items-center gap-2.5 px-4 py-3.5',
              !isLargeText && 'flex-1',
            )}
          >
            <Icon icon={icon} color={color} />
            <Text variant="control" color={color} className="flex-1">
              {text}
            </Text>
          </View>
          {action && (
            <Touchable
              onPress={() => {
                store.setState({ toast: null });
                action.onPress();
              }}
              className={clsx(
                'justify-center px-4',
                isLargeText ? 'self-end pb-2' : 'max-w-[50%]',
              )}
            >
              <Text variant="button" color={color} className="underline">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: GUTTER, right: GUTTER },
  inert: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
});
