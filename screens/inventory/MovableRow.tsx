import { t } from '@lingui/core/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { useThemeColors } from '../../theme/colors';
import { GUTTER } from '../../theme/layout';

const getAccessibilityActions = () => [
  { name: 'move', label: t`Move between pantry and reserve` },
];

function MoveAction() {
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-primary px-1">
      <Icon icon={ArrowLeftRight} color="onPrimary" />
      <Text
        variant="labelStrong"
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t`Move`}
      </Text>
    </View>
  );
}

type MovableRowProps = ListRowProps & {
  onPress: () => void;
  onMove: () => void;
};

/** Calls `onMove` for a swipe to the left or the screen-reader action. */
export function MovableRow({ onPress, onMove, ...rowProps }: MovableRowProps) {
  const { background } = useThemeColors();
  const [isDragging, setIsDragging] = useState(false);
  return (
    <SwipeableRow
      testID={`swipe-${rowProps.title}`}
      action={<MoveAction />}
      isDragging={isDragging}
      onChangeDragging={setIsDragging}
      onSwipe={onMove}
      style={{ paddingHorizontal: GUTTER, backgroundColor: background }}
    >
      <ListRow
        {...rowProps}
        accessibilityActions={getAccessibilityActions()}
        onAccessibilityAction={onMove}
        onPress={() => {
          // A mouse drag also ends in a click.
          if (!isDragging) onPress();
        }}
      />
    </SwipeableRow>
  );
}
