import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { NativeError } from '../host/NativeError.mjs';
import {
  CACHES_DIRECTORY,
  convertPathToUri,
  convertUriToPath,
  TEMPORARY_DIRECTORY,
} from './fileSystem.mjs';

const ANDROID_DOCUMENT_URI = 'content://documents/1';

const createCancellation = () =>
  new NativeError('OPERATION_CANCELED', 'user canceled the document picker');

/** @react-native-documents/picker */
export class DocumentPickerStub {
  /** The `{ name, content }` that the user picks, where `content` is a string or a Buffer. Null cancels. */
  fileToPick = null;
  isSaveCancelled = false;
  /** Each saved file as `{ name, content }`, where `content` is a Buffer. */
  savedFiles = [];
  #device;

  constructor(device) {
    this.#device = device;
  }

  install(runtime) {
    runtime.registerModule('RNDocumentPicker', {
      pick: async () => [this.#pickFile()],
      keepLocalCopy: async ({ files }) =>
        files.map(file => this.#keepLocalCopy(file)),
      ...(this.#device.isIos
        ? this.#createIosSaveMethods()
        : this.#createAndroidSaveMethods()),
    });
  }

  /** iOS copies the file into the sandbox, and Android returns a content URI. */
  #pickFile() {
    if (!this.fileToPick) throw createCancellation();
    const { name, content } = this.fileToPick;
    const metadata = { name, size: Buffer.byteLength(content), error: null };
    if (!this.#device.isIos) {
      const type = 'application/octet-stream';
      return { ...metadata, type, uri: ANDROID_DOCUMENT_URI };
    }
    const path = `${TEMPORARY_DIRECTORY}/Inbox/${name}`;
    this.#device.fileSystem.writeFile(path, content);
    return { ...metadata, uri: convertPathToUri(path) };
  }

  /** iOS moves its copy. Android copies the stream, and reports zero bytes as an error. */
  #keepLocalCopy({ uri: sourceUri, fileName }) {
    const { fileSystem, isIos } = this.#device;
    const { content } = this.fileToPick;
    if (!isIos && content.length === 0) {
      return { status: 'error', sourceUri, copyError: 'No data was copied' };
    }
    if (isIos) fileSystem.files.delete(convertUriToPath(sourceUri));
    const path = `${CACHES_DIRECTORY}/${randomUUID()}/${fileName}`;
    fileSystem.writeFile(path, content);
    return { status: 'success', sourceUri, localUri: convertPathToUri(path) };
  }

  #saveFile(sourceUri, name) {
    const path = convertUriToPath(sourceUri);
    const content = this.#device.fileSystem.readFile(path);
    this.savedFiles.push({ name, content });
  }

  /** iOS names the document after its source, and moves the source unless `copy` is set. */
  #createIosSaveMethods() {
    return {
      writeDocuments: async ({ sourceUris: [sourceUri], copy }) => {
        if (this.isSaveCancelled) throw createCancellation();
        const path = convertUriToPath(sourceUri);
        const name = posix.basename(path);
        this.#saveFile(sourceUri, name);
        if (!copy) this.#device.fileSystem.files.delete(path);
        return [{ uri: convertPathToUri(`/files/${name}`), name, error: null }];
      },
    };
  }

  /** Android creates the document in one call, named by `fileName`, and fills it in a second. */
  #createAndroidSaveMethods() {
    let request;
    return {
      saveDocument: async options => {
        if (this.isSaveCancelled) throw createCancellation();
        request = options;
        return { uri: ANDROID_DOCUMENT_URI };
      },
      writeDocuments: async ({ uri }) => {
        this.#saveFile(request.sourceUris[0], request.fileName);
        return [{ uri, name: request.fileName, error: null }];
      },
    };
  }
}
