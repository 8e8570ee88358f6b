import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { DURATION_MS, useTransitionStyle } from '../theme/motion';
import type { ToggleRowProps } from './CheckRow';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchTrack({ checked }: { checked: boolean }) {
  const transitionStyle = useTransitionStyle('transform', DURATION_MS.control);
  const translateX = checked ? THUMB_TRAVEL : 0;
  return (
    <View
      className={clsx(
        'w-[51px] items-start rounded-full p-0.5',
        checked ? 'bg-primary' : 'bg-text-secondary/70',
      )}
    >
      <Animated.View style={[{ transform: [{ translateX }] }, transitionStyle]}>
        <View className="h-[27px] w-[27px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

/** A row that is one switch, so its label is part of the touch target. */
export function SwitchRow({ checked, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      indicator={<SwitchTrack checked={checked} />}
      {...rowProps}
    />
  );
}
