import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useToastInset } from '../../components/toast/useToastInset';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CameraViewProps } from '../../services/camera/CameraService';
import { useBottomInset } from '../../theme/layout';
import { CameraProblemView, type ManualAction } from './CameraProblemView';
import { type Instructions, ScannerInstructions } from './ScannerInstructions';
import { ScannerProgress } from './ScannerProgress';
import { useCameraStatus } from './useCameraStatus';
import { Viewfinder, type ViewfinderShape } from './Viewfinder';

const MIN_TOP_INSET = 12;

type ScannerLayoutProps = {
  title: string;
  shape: ViewfinderShape;
  /** Called only while the camera is usable. */
  renderCamera: (cameraProps: CameraViewProps) => ReactNode;
  isPaused?: boolean;
  /** Replaces the viewfinder with a progress indicator. */
  progressLabel?: string;
  /** Offered when the camera is not usable. */
  manualActions: readonly ManualAction[];
  instructions: Instructions;
  /** Pinned under `instructions`. */
  controls: ReactNode;
  /** Keeps `instructions` and `controls` when the camera is not usable. */
  showsControlsWithoutCamera?: boolean;
  /** Under the title, while the camera is usable. */
  toolbar?: ReactNode;
};

/** The dark screen that both scanners share. It owns the permission, the flashlight and when the camera runs. */
export function ScannerLayout({
  title,
  shape,
  renderCamera,
  isPaused = false,
  progressLabel,
  manualActions,
  instructions,
  controls,
  showsControlsWithoutCamera = false,
  toolbar,
}: ScannerLayoutProps) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const topInset = Math.max(useSafeAreaInsets().top, MIN_TOP_INSET);
  const bottomInset = useBottomInset();
  const { status, isForeground, checkCamera, reportError } = useCameraStatus();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [panelHeight, setPanelHeight] = useState(bottomInset);
  useToastInset(panelHeight);
  const isGranted = status === 'granted';
  const isActive = isFocused && isForeground && !isPaused;

  function renderBody() {
    if (progressLabel) return <ScannerProgress label={progressLabel} />;
    if (status === 'checking') return null;
    if (status === 'granted') return <Viewfinder shape={shape} />;
    return (
      <CameraProblemView
        problem={status}
        manualActions={manualActions}
        onRetry={checkCamera}
      />
    );
  }

  return (
    <View className="flex-1 bg-scrim">
      {isFocused && <StatusBar barStyle="light-content" />}
      {isGranted && renderCamera({ isActive, isTorchOn, onError: reportError })}
      <View
        className="flex-row items-center gap-2 bg-scrim/70 px-gutter pb-2.5"
        style={{ paddingTop: topInset + 4 }}
      >
        <IconButton
          icon={X}
          label={t`Close`}
          variant="overlay"
          onPress={navigation.goBack}
        />
        <Text variant="section" color="onHero" className="flex-1 text-center">
          {title}
        </Text>
        <View className="w-11">
          {isGranted && (
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={isTorchOn ? t`Turn flashlight off` : t`Turn flashlight on`}
              variant="overlay"
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
      {isGranted && toolbar && (
        // A toolbar that wrapped at large text sizes would push the controls off the screen.
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          className="shrink-0 grow-0 bg-scrim/70"
          contentContainerClassName="grow px-gutter pb-3"
        >
          <View className="grow gap-2">{toolbar}</View>
        </ScrollView>
      )}
      {!isGranted && instructions.isError && (
        <ScannerInstructions {...instructions} />
      )}
      {renderBody()}
      {(isGranted || showsControlsWithoutCamera) && (
        <View
          className="shrink gap-3 rounded-t-[28px] bg-scrim/90 pt-5"
          style={{ paddingBottom: bottomInset }}
          onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        >
          <ScannerInstructions {...instructions} />
          <View className="gap-3 px-gutter">{controls}</View>
        </View>
      )}
    </View>
  );
}
