/** @jsxImportSource react */
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { DURATION_MS } from '../theme/motion';

const ACTION_WIDTH = 88;
const ACTIVATION_DISTANCE = 10;
/** A flick counts as the distance that it covers in this time. */
const FLICK_SECONDS = 0.05;

type SwipeableRowProps = PropsWithChildren<{
  /** What a swipe to the left reveals. It mounts only during one. */
  action: ReactNode;
  isDragging: boolean;
  /** Receives false once the row has closed. */
  onChangeDragging: (isDragging: boolean) => void;
  onSwipe: () => void;
  /** The style of the content, whose background must hide `action`. */
  style: ViewStyle;
  testID?: string;
}>;

/**
 * A row that closes after each swipe, so a recycled one is never left open.
 * ReanimatedSwipeable takes as long to mount as the rest of a row.
 */
export function SwipeableRow({
  action,
  isDragging,
  onChangeDragging,
  onSwipe,
  style,
  testID,
  children,
}: SwipeableRowProps) {
  const [translateX] = useState(() => new Animated.Value(0));

  const panGesture = usePanGesture({
    testID,
    disableReanimated: true,
    activeOffsetX: -ACTIVATION_DISTANCE,
    onActivate: () => onChangeDragging(true),
    onUpdate: ({ translationX }) =>
      translateX.setValue(Math.max(-ACTION_WIDTH, Math.min(0, translationX))),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = -(translationX + velocityX * FLICK_SECONDS);
      if (!canceled && distance > ACTION_WIDTH / 2) onSwipe();
      Animated.timing(translateX, {
        toValue: 0,
        duration: DURATION_MS.control,
        useNativeDriver: false,
      }).start(({ finished }) => finished && onChangeDragging(false));
    },
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View>
        {isDragging && (
          <View aria-hidden style={styles.action}>
            {action}
          </View>
        )}
        <Animated.View style={[style, { transform: [{ translateX }] }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
  },
});
