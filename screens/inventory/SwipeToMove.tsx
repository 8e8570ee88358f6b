import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type PropsWithChildren, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

function renderMoveAction() {
  return (
    <View
      aria-hidden
      className="min-w-[88px] items-center justify-center gap-1 bg-primary px-3"
    >
      <Icon icon={ArrowLeftRight} color="onPrimary" />
      <Text variant="labelStrong" color="onPrimary">
        Move
      </Text>
    </View>
  );
}

/** Calls `onMove` after a swipe to the left. It closes at once, so a recycled row is never left open. */
export function SwipeToMove({
  onMove,
  children,
}: PropsWithChildren<{ onMove: () => void }>) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderMoveAction}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onMove();
      }}
    >
      <View className="bg-background px-gutter">{children}</View>
    </Swipeable>
  );
}
