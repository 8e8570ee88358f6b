import { msg, t } from '@lingui/core/macro';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useBottomInset, useIsLargeText } from '../../theme/layout';
import { ScannerButton } from './ScannerButton';
import type { InstructionMessages } from './ScannerInstructions';
import type { CameraProblem } from './useCameraStatus';

const MESSAGES: Record<CameraProblem, InstructionMessages> = {
  denied: {
    title: msg`Putby needs the camera`,
    text: msg`To scan, allow the camera in your phone’s settings. Pictures never leave your phone.`,
  },
  restricted: {
    title: msg`The camera is restricted`,
    text: msg`Parental controls or a work profile have switched it off. Whoever manages this phone can allow it in settings.`,
  },
  absent: {
    title: msg`No camera found`,
    text: msg`This device has no back camera, or it’s switched off in settings.`,
  },
  failed: {
    title: msg`The camera stopped working`,
    text: msg`Another app may be using it. Close that app and try again.`,
  },
};

export type ManualAction = { label: string; onPress: () => void };

type CameraProblemViewProps = {
  problem: CameraProblem;
  /** The ways to continue without the camera. */
  manualActions: readonly ManualAction[];
  onRetry: () => void;
};

export function CameraProblemView({
  problem,
  manualActions,
  onRetry,
}: CameraProblemViewProps) {
  const { links } = useServices();
  const { showError } = useToast();
  const bottomInset = useBottomInset();
  const isLargeText = useIsLargeText();
  const title = t(MESSAGES[problem].title);
  const text = t(MESSAGES[problem].text);
  useAnnouncement(title);

  function openSettings() {
    links
      .openSystemSettings()
      .catch(() =>
        showError(t`Open your phone’s settings and look for Putby.`),
      );
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        tabIndex={0}
        contentContainerClassName="grow"
      >
        <View className="grow items-center justify-center gap-2 px-gutter py-4">
          {!isLargeText && (
            <View className="mb-3 rounded-hero bg-on-hero/10 p-5">
              <Icon icon={CameraOff} color="heroAccent" size={36} />
            </View>
          )}
          <Text variant="subtitle" color="onHero" className="text-center">
            {title}
          </Text>
          <Text color="onHeroMuted" className="text-center">
            {text}
          </Text>
        </View>
      </ScrollView>
      <View
        className="gap-2 px-gutter pt-2"
        style={{ paddingBottom: bottomInset }}
      >
        {problem === 'failed' && (
          <ScannerButton isPrimary label={t`Try again`} onPress={onRetry} />
        )}
        <ScannerButton
          isPrimary={problem === 'denied'}
          label={t`Open settings`}
          onPress={openSettings}
        />
        {manualActions.map(action => (
          <ScannerButton key={action.label} {...action} />
        ))}
      </View>
    </>
  );
}
