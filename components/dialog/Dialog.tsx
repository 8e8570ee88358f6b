import { clsx } from 'clsx';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { GUTTER, useIsLargeText } from '../../theme/layout';
import { SHADOWS } from '../../theme/shadows';
import { Backdrop } from '../Backdrop';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { useBlockTouchesOnUnmount } from '../toast/panelEffects';
import { TransparentModal } from '../TransparentModal';
import { useAnnouncement } from '../useAnnouncement';

type DialogProps = {
  title: string;
  message?: string;
  buttons: readonly ButtonProps[];
  onDismiss: () => void;
};

export function Dialog({ title, message, buttons, onDismiss }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  useBlockTouchesOnUnmount();

  const content = (
    <View
      className={clsx(
        'flex-1 items-center justify-center',
        isLargeText ? 'px-2' : 'px-6',
      )}
      style={{ paddingTop: top + GUTTER, paddingBottom: bottom + GUTTER }}
    >
      <Backdrop onPress={onDismiss} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        className="w-full max-w-[360px] shrink rounded-hero bg-surface"
        style={SHADOWS.floating}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerClassName="gap-2 p-5"
        >
          <Text variant="subtitle">{title}</Text>
          {!!message && <Text color="textSecondary">{message}</Text>}
          <View className="gap-2 pt-3">
            {buttons.map(button => (
              <Button key={button.label} {...button} />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );

  // On iOS a root Modal cannot present while another modal is presented, so the dialog attaches to the window.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <TransparentModal label={title} onClose={onDismiss}>
      {content}
    </TransparentModal>
  );
}
