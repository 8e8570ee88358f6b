import { clsx } from 'clsx';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, useBottomInset, useTabBarInset } from '../theme/layout';
import { ScreenInsetsContext } from './ScreenInsetsContext';
import { ScreenScrollView } from './ScreenScrollView';
import { useToastInset } from './toast/useToastInset';

/** The gap between the footer and the tab bar or the keyboard. */
const FOOTER_GAP = 12;

type ScreenProps = {
  /** Stays above the body: a `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Stays below the body, and above the keyboard. */
  footer?: ReactNode;
  /** False gives `children` the whole body without gutters, for a `ScreenList`. */
  scrollable?: boolean;
  /** False skips the keyboard handling, which is a fifth of the time to open a simple screen. Inputs in a sheet do not count. */
  hasInputs?: boolean;
  children: ReactNode;
};

type ScreenLayoutProps = ScreenProps & {
  bottomInset: number;
  hasFooterDivider: boolean;
};

function ScreenLayout({
  header,
  footer,
  scrollable = true,
  hasInputs = true,
  children,
  bottomInset,
  hasFooterDivider,
}: ScreenLayoutProps) {
  const { top, left, right } = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const contentPadding = footer ? GUTTER : bottomInset + GUTTER;
  const screenInsets = useMemo(
    () => ({ contentPadding, footerHeight, hasInputs }),
    [contentPadding, footerHeight, hasInputs],
  );
  useToastInset(bottomInset + footerHeight);

  const footerView = footer && (
    <View className="bg-background" style={{ paddingBottom: bottomInset }}>
      <View
        onLayout={event =>
          setMeasuredFooterHeight(event.nativeEvent.layout.height)
        }
        className={clsx(
          'gap-2 px-gutter pt-3',
          hasFooterDivider && 'border-t border-border',
        )}
      >
        {footer}
      </View>
    </View>
  );

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: Math.max(top, 12),
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {header}
      <ScreenInsetsContext value={screenInsets}>
        {scrollable ? (
          <ScreenScrollView contentContainerStyle={{ flexGrow: 1 }}>
            <View
              className="grow gap-3 px-gutter pt-1"
              style={{ paddingBottom: contentPadding }}
            >
              {children}
            </View>
          </ScreenScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </ScreenInsetsContext>
      {footerView && hasInputs ? (
        <KeyboardStickyView offset={{ opened: bottomInset - FOOTER_GAP }}>
          {footerView}
        </KeyboardStickyView>
      ) : (
        footerView
      )}
    </View>
  );
}

/** The layout of a screen without the tab bar. */
export function StackScreen(screenProps: ScreenProps) {
  const bottomInset = useBottomInset();
  return (
    <ScreenLayout {...screenProps} bottomInset={bottomInset} hasFooterDivider />
  );
}

/** The layout of a tab. Its body and footer stay clear of the floating tab bar. */
export function TabScreen(screenProps: ScreenProps) {
  const bottomInset = useTabBarInset() + FOOTER_GAP;
  return (
    <ScreenLayout
      {...screenProps}
      bottomInset={bottomInset}
      hasFooterDivider={false}
    />
  );
}
