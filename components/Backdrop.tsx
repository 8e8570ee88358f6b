import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from './useEntranceProgress';

/** Dims the screen behind a sheet or a dialog. Screen readers use that panel's own dismiss button. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        testID="backdrop"
        tabIndex={-1}
        onPress={() => onPress()}
        className="flex-1 bg-scrim/60"
      />
    </Animated.View>
  );
}
