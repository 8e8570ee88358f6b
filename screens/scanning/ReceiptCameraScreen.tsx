import { useRef } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { mergePhotoLines } from '../../domain/receipt/mergePhotoLines';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import type { PhotoCameraHandle } from '../../services/camera/CameraService';
import { ReceiptPhotoStrip } from './ReceiptPhotoStrip';
import { ScannerButton } from './ScannerButton';
import type { Instructions } from './ScannerInstructions';
import { ScannerLayout } from './ScannerLayout';
import {
  MAX_PHOTO_COUNT,
  type PhotoFailure,
  type ReceiptPhotos,
  useReceiptPhotos,
} from './useReceiptPhotos';

const FAILURE_INSTRUCTIONS: Record<PhotoFailure, Instructions> = {
  capture: {
    title: 'The photo wasn’t taken',
    text: 'Check that your phone has free space, then try again.',
  },
  library: {
    title: 'Your photos couldn’t be opened',
    text: 'Try again, or take a photo of the receipt.',
  },
  recognition: {
    title: 'That photo couldn’t be read',
    text: 'Try another, or go back and tick your list by hand.',
  },
  noText: {
    title: 'No text found',
    text: 'Try a sharper photo: flatten the receipt, move closer or turn on the torch.',
  },
};

function getInstructions({
  photos,
  retakeIndex,
  failure,
  isFull,
}: ReceiptPhotos): Instructions {
  if (failure) return { ...FAILURE_INSTRUCTIONS[failure], isError: true };
  if (retakeIndex !== null) {
    return {
      title: `Retake photo ${retakeIndex + 1}`,
      text: 'Aim at the same part of the receipt.',
    };
  }
  if (isFull) {
    return {
      title: `That’s the limit of ${MAX_PHOTO_COUNT} photos`,
      text: 'Tap Done and apply these, then scan the rest.',
    };
  }
  if (photos.length > 0) {
    return {
      title: `Photo ${photos.length} read`,
      text: 'Long receipt? Move down and take another, overlapping a few lines.',
    };
  }
  return {
    title: 'Start at the top of your receipt',
    text: 'Shopped online? Choose a screenshot or paste the text. Everything is read on your phone.',
  };
}

export function ReceiptCameraScreen({
  navigation,
}: ScreenProps<'ReceiptCamera'>) {
  const { camera } = useServices();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const receiptPhotos = useReceiptPhotos(cameraRef);
  const { photos, isRecognizing, isFull, addPhotos } = receiptPhotos;
  const hasPhotos = photos.length > 0;
  const leaveScreen = useDiscardGuard(hasPhotos);

  const reviewAction = {
    label: 'Use the photos so far',
    onPress: () =>
      leaveScreen(() =>
        navigation.replace('ReceiptMatches', {
          lines: mergePhotoLines(photos),
        }),
      ),
  };
  const libraryAction = {
    label: 'Choose a photo',
    onPress: () => addPhotos('library'),
  };
  const pasteAction = {
    label: 'Paste an order',
    onPress: () => navigation.replace('PasteReceipt'),
  };
  const listAction = {
    label: 'Tick the list by hand',
    onPress: navigation.goBack,
  };

  return (
    <ScannerLayout
      title="Scan receipt"
      shape="receipt"
      progressLabel={isRecognizing ? 'Reading your receipt…' : undefined}
      instructions={getInstructions(receiptPhotos)}
      manualActions={
        hasPhotos
          ? [reviewAction, listAction]
          : [libraryAction, pasteAction, listAction]
      }
      renderCamera={cameraProps => (
        <camera.PhotoCameraView {...cameraProps} ref={cameraRef} />
      )}
      controls={
        <>
          {hasPhotos && <ReceiptPhotoStrip {...receiptPhotos} />}
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <ScannerButton
                label="Photos"
                disabled={isRecognizing || isFull}
                onPress={libraryAction.onPress}
              />
            </View>
            <Touchable
              aria-label="Take photo"
              disabled={isRecognizing || isFull}
              onPress={() => addPhotos('camera')}
              className="rounded-full border-[3px] border-on-hero p-1"
            >
              <View className="h-14 w-14 rounded-full bg-on-hero" />
            </Touchable>
            <View className="flex-1">
              {hasPhotos ? (
                <ScannerButton
                  label="Done"
                  isPrimary
                  disabled={isRecognizing}
                  onPress={reviewAction.onPress}
                />
              ) : (
                <ScannerButton
                  label="Paste"
                  disabled={isRecognizing}
                  onPress={pasteAction.onPress}
                />
              )}
            </View>
          </View>
        </>
      }
    />
  );
}
