import { type RefObject, useState } from 'react';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import type { PhotoCameraHandle } from '../../services/camera/CameraService';

export const MAX_PHOTO_COUNT = 10;

export type PhotoFailure = 'capture' | 'library' | 'recognition' | 'noText';

/** Holds the recognised lines of each photo, top to bottom. The photos themselves are deleted by recognition. */
export function useReceiptPhotos(
  cameraRef: RefObject<PhotoCameraHandle | null>,
) {
  const { receiptOcr } = useServices();
  const [photos, setPhotos] = useState<readonly string[][]>([]);
  const [retakeIndex, setRetakeIndex] = useState<number | null>(null);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  /** Keeps the photos that were read, and reports the last that was not. */
  async function readPhotos(photoPaths: readonly string[]) {
    const readLines: string[][] = [];
    for (const photoPath of photoPaths) {
      const lines = await receiptOcr
        .recognizeLines(photoPath)
        .catch(() => null);
      if (lines?.length) readLines.push(lines);
      else setFailure(lines ? 'noText' : 'recognition');
    }
    if (readLines.length === 0) return;
    setPhotos(
      retakeIndex === null
        ? [...photos, ...readLines]
        : photos.flatMap((photo, index) =>
            index === retakeIndex ? readLines : [photo],
          ),
    );
    setRetakeIndex(null);
  }

  const [addPhotos, isRecognizing] = useBusyAction(
    async (source: 'camera' | 'library') => {
      setFailure(null);
      if (source === 'camera') {
        const photoPath = await cameraRef.current
          ?.takePhoto()
          .catch(() => null);
        return photoPath ? readPhotos([photoPath]) : setFailure('capture');
      }
      const maxCount =
        retakeIndex === null ? MAX_PHOTO_COUNT - photos.length : 1;
      const photoPaths = await receiptOcr
        .pickPhotos(maxCount)
        .catch(() => null);
      return photoPaths ? readPhotos(photoPaths) : setFailure('library');
    },
  );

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
    addPhotos,
    selectRetake,
    removePhoto,
  };
}

export type ReceiptPhotos = ReturnType<typeof useReceiptPhotos>;
