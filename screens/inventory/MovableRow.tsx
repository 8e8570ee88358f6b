import { t } from '@lingui/core/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';

const getAccessibilityActions = () => [
  { name: 'move', label: t`Move between pantry and reserve` },
];

function renderMoveAction() {
  return (
    <View
      aria-hidden
      className="min-w-[88px] items-center justify-center gap-1 bg-primary px-3"
    >
      <Icon icon={ArrowLeftRight} color="onPrimary" />
      <Text variant="labelStrong" color="onPrimary">{t`Move`}</Text>
    </View>
  );
}

type MovableRowProps = ListRowProps & {
  onPress: () => void;
  onMove: () => void;
};

/** Calls `onMove` for a swipe to the left or the screen-reader action. It closes at once, so a recycled row is never left open. */
export function MovableRow({ onPress, onMove, ...rowProps }: MovableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A mouse drag also ends in a click, which must not count as a press.
  const isDragging = useRef(false);
  const resetDrag = () => {
    isDragging.current = false;
    return false;
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderMoveAction}
      onSwipeableOpenStartDrag={() => {
        isDragging.current = true;
      }}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onMove();
      }}
      onSwipeableClose={resetDrag}
    >
      <View
        className="bg-background px-gutter"
        // A cancelled gesture sends no close event.
        onStartShouldSetResponderCapture={resetDrag}
      >
        <ListRow
          {...rowProps}
          accessibilityActions={getAccessibilityActions()}
          onAccessibilityAction={onMove}
          onPress={() => {
            if (!isDragging.current) onPress();
          }}
        />
      </View>
    </Swipeable>
  );
}
