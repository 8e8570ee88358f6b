import { type RefObject, useState } from 'react';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import type { PhotoCameraHandle } from '../../services/camera/CameraService';

export const MAX_PHOTO_COUNT = 10;

export type PhotoFailure = 'capture' | 'recognition' | 'noText';

/** Holds the recognised lines of each photo, top to bottom. The photos themselves are deleted by recognition. */
export function useReceiptPhotos(
  cameraRef: RefObject<PhotoCameraHandle | null>,
) {
  const { receiptOcr } = useServices();
  const [photos, setPhotos] = useState<readonly string[][]>([]);
  const [retakeIndex, setRetakeIndex] = useState<number | null>(null);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  const [takePhoto, isRecognizing] = useBusyAction(async () => {
    setFailure(null);
    const photoPath = await cameraRef.current?.takePhoto().catch(() => null);
    if (!photoPath) return setFailure('capture');
    const lines = await receiptOcr.recognizeLines(photoPath).catch(() => null);
    if (!lines) return setFailure('recognition');
    if (lines.length === 0) return setFailure('noText');
    setPhotos(
      retakeIndex === null
        ? [...photos, lines]
        : photos.map((photo, index) => (index === retakeIndex ? lines : photo)),
    );
    setRetakeIndex(null);
  });

  /** The photo at `index` stays until its replacement has been read. Null cancels the retake. */
  function selectRetake(index: number | null) {
    setRetakeIndex(index);
    setFailure(null);
  }

  function removePhoto(index: number) {
    setPhotos(photos.filter((_photo, otherIndex) => otherIndex !== index));
    selectRetake(null);
  }

  return {
    photos,
    retakeIndex,
    failure,
    isRecognizing,
    isFull: photos.length >= MAX_PHOTO_COUNT && retakeIndex === null,
    takePhoto,
    selectRetake,
    removePhoto,
  };
}

export type ReceiptPhotos = ReturnType<typeof useReceiptPhotos>;
