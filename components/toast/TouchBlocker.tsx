import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToastStore } from './toastStore';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Covers the window for the length of a double tap, and discards its touches. */
export function TouchBlocker() {
  const store = useToastStore();
  useEffect(() => {
    const timeoutId = setTimeout(
      () => store.setState({ isTouchBlocked: false }),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [store]);

  return (
    <View
      testID="touchBlocker"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
