import { type Ref, useContext } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { ScreenInsetsContext } from './ScreenInsetsContext';

/** Leaves room under the focused field for its hint or error. */
const FOCUSED_FIELD_MARGIN = 48;

type ScreenScrollViewProps = ScrollViewProps & {
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

/** A scroll view that keeps the focused field above the keyboard and the pinned footer. */
export function ScreenScrollView(scrollViewProps: ScreenScrollViewProps) {
  const { footerHeight, hasInputs } = useContext(ScreenInsetsContext);
  const sharedProps = {
    // Touches in a sheet bubble through the scroll view that renders it.
    keyboardShouldPersistTaps: 'handled',
    // A hardware keyboard can then scroll a body that has no control.
    tabIndex: 0,
    ...scrollViewProps,
  } as const;
  return hasInputs ? (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardDismissMode="interactive"
      {...sharedProps}
    />
  ) : (
    <ScrollView {...sharedProps} />
  );
}
