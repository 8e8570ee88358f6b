import { msg, plural, t } from '@lingui/core/macro';
import { useRef } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { mergePhotoLines } from '../../domain/receipt/mergePhotoLines';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import type { PhotoCameraHandle } from '../../services/camera/CameraService';
import { useIsLargeText } from '../../theme/layout';
import { ReceiptPhotoStrip } from './ReceiptPhotoStrip';
import { ScannerButton } from './ScannerButton';
import type { InstructionMessages, Instructions } from './ScannerInstructions';
import { ScannerLayout } from './ScannerLayout';
import {
  MAX_PHOTO_COUNT,
  type PhotoFailure,
  type ReceiptPhotos,
  useReceiptPhotos,
} from './useReceiptPhotos';

const FAILURE_INSTRUCTIONS: Record<PhotoFailure, InstructionMessages> = {
  capture: {
    title: msg`The photo wasn’t taken`,
    text: msg`Check that your phone has free space, then try again.`,
  },
  library: {
    title: msg`Your photos couldn’t be opened`,
    text: msg`Try again, or take a photo of the receipt.`,
  },
  recognition: {
    title: msg`That photo couldn’t be read`,
    text: msg`Try another, or go back and check off your list by hand.`,
  },
  noText: {
    title: msg`No text found`,
    text: msg`Try a sharper photo: flatten the receipt, move closer or turn on the flashlight.`,
  },
};

function getInstructions({
  photos,
  retakeIndex,
  failure,
  isFull,
}: ReceiptPhotos): Instructions {
  if (failure) {
    const { title, text } = FAILURE_INSTRUCTIONS[failure];
    return { title: t(title), text: t(text), isError: true };
  }
  if (retakeIndex !== null) {
    return {
      title: t`Retake photo ${{ photoNumber: retakeIndex + 1 }}`,
      text: t`Aim at the same part of the receipt.`,
    };
  }
  if (isFull) {
    return {
      title: plural(
        { photoCount: MAX_PHOTO_COUNT },
        {
          one: 'That’s the limit of # photo',
          other: 'That’s the limit of # photos',
        },
      ),
      text: t`Tap Done and apply these, then scan the rest.`,
    };
  }
  if (photos.length > 0) {
    return {
      title: t({
        message: `Photo ${{ photoNumber: photos.length }} read`,
        comment: 'Its text has been recognized',
      }),
      text: t`Long receipt? Move down and take another, overlapping a few lines.`,
    };
  }
  return {
    title: t`Start at the top of your receipt`,
    text: t`Shopped online? Choose a screenshot or paste the text. Everything is read on your phone.`,
  };
}

export function ReceiptCameraScreen({
  navigation,
}: ScreenProps<'ReceiptCamera'>) {
  const { camera } = useServices();
  const isLargeText = useIsLargeText();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const receiptPhotos = useReceiptPhotos(cameraRef);
  const { photos, isRecognizing, isFull, addPhotos } = receiptPhotos;
  const hasPhotos = photos.length > 0;
  const leaveScreen = useDiscardGuard(hasPhotos);

  const reviewAction = {
    label: t`Use the photos so far`,
    onPress: () =>
      leaveScreen(() =>
        navigation.replace('ReceiptMatches', {
          lines: mergePhotoLines(photos),
        }),
      ),
  };
  const libraryAction = {
    label: t`Choose a photo`,
    onPress: () => addPhotos('library'),
  };
  const pasteAction = {
    label: t`Paste an order`,
    onPress: () => navigation.replace('PasteReceipt'),
  };
  const listAction = {
    label: t`Check off the list by hand`,
    onPress: navigation.goBack,
  };

  const shutter = (
    <Touchable
      aria-label={t`Take photo`}
      disabled={isRecognizing || isFull}
      onPress={() => addPhotos('camera')}
      className="self-center rounded-full border-[3px] border-on-hero p-1"
    >
      <View className="h-14 w-14 rounded-full bg-on-hero" />
    </Touchable>
  );

  return (
    <ScannerLayout
      title={t`Scan receipt`}
      shape="receipt"
      progressLabel={isRecognizing ? t`Reading your receipt…` : undefined}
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
          {isLargeText && shutter}
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <ScannerButton
                label={t({
                  message: 'Photos',
                  comment:
                    'Button that opens the photo library, at most 9 characters',
                })}
                disabled={isRecognizing || isFull}
                onPress={libraryAction.onPress}
              />
            </View>
            {!isLargeText && shutter}
            <View className="flex-1">
              {hasPhotos ? (
                <ScannerButton
                  label={t`Done`}
                  isPrimary
                  disabled={isRecognizing}
                  onPress={reviewAction.onPress}
                />
              ) : (
                <ScannerButton
                  label={t({
                    message: 'Paste',
                    comment: 'Button that pastes text, at most 9 characters',
                  })}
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
