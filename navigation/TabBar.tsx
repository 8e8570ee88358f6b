import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Shield from 'lucide-react-native/icons/shield';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wheat from 'lucide-react-native/icons/wheat';
import { useEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { TAB_BAR_HEIGHT, useBottomInset } from '../theme/layout';
import { SHADOWS } from '../theme/shadows';
import type { BottomTabRoutes } from './routes';

type Tab = { icon: LucideIcon; label: MessageDescriptor };

const TABS: Record<keyof BottomTabRoutes, Tab> = {
  Dashboard: {
    icon: House,
    label: msg({
      message: 'Dashboard',
      context: 'tab',
      comment: 'The five tab labels have at most 42 letters together.',
    }),
  },
  Food: {
    icon: Wheat,
    label: msg({
      message: 'Food',
      context: 'tab',
      comment: 'The five tab labels have at most 42 letters together.',
    }),
  },
  Supplies: {
    icon: SprayCan,
    label: msg({
      message: 'Supplies',
      context: 'tab',
      comment: 'The five tab labels have at most 42 letters together.',
    }),
  },
  Shopping: {
    icon: ShoppingBasket,
    label: msg({
      message: 'Shopping',
      context: 'tab',
      comment: 'The five tab labels have at most 42 letters together.',
    }),
  },
  Emergency: {
    icon: Shield,
    label: msg({
      message: 'Emergency',
      context: 'tab',
      comment: 'The five tab labels have at most 42 letters together.',
    }),
  },
};

const INDICATOR_SPRING = { duration: 260, dampingRatio: 0.85 };

function TabIndicator({ x, width }: LayoutRectangle) {
  const frame = useSharedValue({ x, width });
  useEffect(() => {
    frame.set(withSpring({ x, width }, INDICATOR_SPRING));
  }, [frame, x, width]);
  const frameStyle = useAnimatedStyle(() => ({
    width: frame.get().width,
    transform: [{ translateX: frame.get().x }],
  }));
  return (
    <Animated.View style={[styles.indicator, frameStyle]}>
      <View className="flex-1 rounded-[22px] bg-primary" />
    </Animated.View>
  );
}

type TabProps = Pick<BottomTabBarProps, 'navigation'> & {
  route: BottomTabBarProps['state']['routes'][number];
  isSelected: boolean;
  hasBackground: boolean;
  onLayout: (routeKey: string, layout: LayoutRectangle) => void;
};

function Tab({
  route: { key, name, params },
  navigation,
  isSelected,
  hasBackground,
  onLayout,
}: TabProps) {
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  const tab = TABS[name as keyof BottomTabRoutes];
  const label = t(tab.label);

  function selectTab() {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(name, params);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={selectTab}
      onLayout={event => onLayout(key, event.nativeEvent.layout)}
      className={clsx(
        'grow items-center justify-center gap-0.5 rounded-[22px] pb-1',
        hasBackground && 'bg-primary',
      )}
    >
      <Icon icon={tab.icon} color={color} />
      <Text
        variant="tab"
        color={color}
        maxFontSizeMultiplier={1.1}
        className="min-w-9 text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Each tab is as wide as its label plus an equal share of the free space, so that all fit 320 pt. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const bottomInset = useBottomInset();
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = layouts[state.routes[state.index]?.key ?? ''];
  const recordLayout = (routeKey: string, layout: LayoutRectangle) =>
    setLayouts(current => ({ ...current, [routeKey]: layout }));

  return (
    <>
      {/* Hides content that scrolls past the bar. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: bottomInset + TAB_BAR_HEIGHT / 2 }}
      />
      <View
        className="absolute inset-x-2 rounded-full border border-border/60 bg-surface p-1"
        style={[
          SHADOWS.floating,
          { bottom: bottomInset, height: TAB_BAR_HEIGHT },
        ]}
      >
        <View role="tablist" className="flex-1 flex-row">
          {selectedLayout && <TabIndicator {...selectedLayout} />}
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              route={route}
              navigation={navigation}
              isSelected={index === state.index}
              hasBackground={index === state.index && !selectedLayout}
              onLayout={recordLayout}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
