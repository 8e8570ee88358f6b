import { randomUUID } from 'node:crypto';
import {
  CACHES_DIRECTORY,
  convertPathToUri,
  TEMPORARY_DIRECTORY,
} from './fileSystem.mjs';

/** react-native-image-picker */
export class ImagePickerStub {
  /** The printed rows of each photo that the user chooses. An empty array cancels. */
  photosToPick = [];
  #device;

  constructor(device) {
    this.#device = device;
  }

  install(runtime) {
    runtime.registerModule('ImagePicker', {
      launchImageLibrary: ({ selectionLimit }, callback) => {
        const assets = this.photosToPick
          .slice(0, selectionLimit)
          .map(rows => this.#copyPhoto(rows));
        callback(assets.length > 0 ? { assets } : { didCancel: true });
      },
    });
  }

  /** Both platforms return a copy in the app's sandbox. */
  #copyPhoto(rows) {
    const { fileSystem, isIos } = this.#device;
    const directory = isIos ? TEMPORARY_DIRECTORY : CACHES_DIRECTORY;
    const path = `${directory}/${randomUUID()}.png`;
    fileSystem.writeFile(path, rows.join('\n'));
    return { uri: convertPathToUri(path), type: 'image/png' };
  }
}
