import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

/** Starts to drag the inventory row with `title`, and returns the gesture's controller. */
export function startDrag(title) {
  const gesture = createGestureController(`swipe-${title}`);
  act(() => {
    gesture.begin();
    gesture.activate();
  });
  return gesture;
}

export function swipeRow(title, translationX = -80) {
  const gesture = startDrag(title);
  act(() => gesture.end({ translationX, velocityX: 0 }));
}
