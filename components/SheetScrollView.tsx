import {
  type ComponentRef,
  type PropsWithChildren,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Leaves room above the focused input for its label. */
const LABEL_HEIGHT = 36;

/** The body of a sheet. The keyboard shrinks it, so it then scrolls to the focused input. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    // On Android, React Native's own Keyboard events observe only the activity's window, not a Modal's.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_HEIGHT) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="gap-3 px-gutter pb-3 pt-1.5"
      >
        {children}
      </View>
    </ScrollView>
  );
}
