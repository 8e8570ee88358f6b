import { t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../theme/layout';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import {
  useBlockTouchesOnUnmount,
  useDismissToastOnMount,
} from './toast/panelEffects';
import { useToastInset } from './toast/useToastInset';
import { useEntranceProgress } from './useEntranceProgress';

const ENTRANCE_DISTANCE = 320;
const EDGE_GAP = 12;

export type SheetPanelProps = {
  title: string;
  caption?: string;
  onClose: () => void;
  /** Stays below the body, and above the keyboard. */
  footer?: ReactNode;
  /** False renders `children` without a scroll view or gutters, for a list. */
  scrollable?: boolean;
  /** Fills the available height, so that filtering a list does not resize the panel. */
  fullHeight?: boolean;
  children: ReactNode;
};

/** A bottom panel over a backdrop: the content of a `transparentModal` route or of a `SheetModal`. */
export function SheetPanel({
  title,
  caption,
  onClose,
  footer,
  scrollable = true,
  fullHeight = false,
  children,
}: SheetPanelProps) {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastInset(bottomInset + footerHeight);
  useDismissToastOnMount();
  useBlockTouchesOnUnmount();

  const progress = useEntranceProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_DISTANCE }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the panel's bottom inset may go under it.
      keyboardVerticalOffset={EDGE_GAP - bottomInset}
      style={[styles.container, { paddingTop: topInset + EDGE_GAP }]}
    >
      <Backdrop onPress={onClose} />
      <Animated.View
        style={[styles.panel, fullHeight && styles.fullHeight, slideStyle]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className={clsx(
            'shrink rounded-t-[28px] border-t border-border bg-background',
            fullHeight && 'grow',
          )}
          style={{ paddingBottom: bottomInset }}
        >
          <View className="flex-row items-center gap-3 px-gutter pb-2 pt-4">
            <View className="flex-1">
              <Text variant="subtitle" numberOfLines={3}>
                {title}
              </Text>
              {!!caption && (
                <Text variant="caption" color="textSecondary">
                  {caption}
                </Text>
              )}
            </View>
            <View className="self-start">
              <IconButton icon={X} label={t`Close`} onPress={onClose} />
            </View>
          </View>
          {scrollable ? (
            <SheetScrollView>{children}</SheetScrollView>
          ) : (
            children
          )}
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer && <View className="gap-2 px-gutter pt-2">{footer}</View>}
          </View>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1 },
  fullHeight: { flexGrow: 1 },
});
