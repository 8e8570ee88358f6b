import { launchImageLibrary } from 'react-native-image-picker';
import { groupTextRows } from '../../domain/receipt/groupTextRows';
import NativeTextRecognition from '../../specs/NativeTextRecognition';
import type { ReceiptOcr } from './ReceiptOcr';

export function createReceiptOcr(
  deleteFile: (path: string) => Promise<void>,
): ReceiptOcr {
  return {
    async pickPhotos(maxCount) {
      // The system pickers need no permission.
      const {
        assets = [],
        errorCode,
        errorMessage,
      } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
      });
      if (errorCode) {
        throw new Error(
          `launchImageLibrary failed with ${errorCode}: ${errorMessage}`,
        );
      }
      return assets.flatMap(({ uri }) =>
        uri ? decodeURIComponent(uri.replace(/^file:\/\//, '')) : [],
      );
    },

    async recognizeLines(photoPath) {
      try {
        return groupTextRows(
          await NativeTextRecognition.recognizeText(photoPath),
        );
      } finally {
        // A failed deletion must replace neither the text nor the recognition
        // error. The photo is a temporary file, which the system also clears.
        await deleteFile(photoPath).catch((error: unknown) => {
          console.warn(`deleteFile failed for photoPath ${photoPath}`, error);
        });
      }
    },
  };
}
