import { posix } from 'node:path';
import { convertUriToPath } from './fileSystem.mjs';

/** react-native-share */
export class ShareStub {
  isCancelled = false;
  /** Each shared file as `{ name, content }`, where `content` is a Buffer. */
  sharedFiles = [];
  sharedMessages = [];
  #device;

  constructor(device) {
    this.#device = device;
  }

  install(runtime) {
    runtime.registerModule('RNShare', {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: async options => this.#openSheet(options),
    });
  }

  #openSheet({ message, ...options }) {
    // The iOS module reads only `urls`.
    const url = this.#device.isIos ? options.urls?.[0] : options.url;
    if (!this.isCancelled && message) this.sharedMessages.push(message);
    if (!this.isCancelled && url) {
      const path = convertUriToPath(url);
      const content = this.#device.fileSystem.readFile(path);
      this.sharedFiles.push({ name: posix.basename(path), content });
    }
    // Most Android targets finish with RESULT_CANCELED, also after they received the content.
    if (!this.#device.isIos) return { success: false, message: 'CANCELED' };
    return this.isCancelled
      ? { success: false, message: '' }
      : { success: true, message: 'com.apple.UIKit.activity.Mail' };
  }
}
