import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { EVENT_EMITTER_METHODS } from './eventEmitter.mjs';
import { convertUriToPath } from './fileSystem.mjs';

/** React Native's Networking, Blob and FileReader modules. No request leaves the process. */
export class NetworkingStub {
  /** Maps `{ method, url, headers }` to `{ status, body }`, or to null for no connection. */
  handleRequest = () => null;
  /** Every HTTP request so far. */
  requests = [];
  #blobs = new Map();
  #device;

  constructor(device) {
    this.#device = device;
  }

  install(runtime) {
    let nextRequestId = 1;
    const sendIosRequest = (request, onCreated) => {
      const requestId = nextRequestId++;
      runtime.scheduleTask(() => onCreated(requestId));
      this.#sendResponse(requestId, request);
    };
    const sendAndroidRequest = (
      method,
      url,
      requestId,
      headers,
      _body,
      responseType,
    ) =>
      this.#sendResponse(requestId, {
        method,
        url,
        headers: Object.fromEntries(headers),
        responseType,
      });

    runtime.registerModule('Networking', {
      ...EVENT_EMITTER_METHODS,
      sendRequest: this.#device.isIos ? sendIosRequest : sendAndroidRequest,
      abortRequest() {},
    });
    runtime.registerModule('BlobModule', {
      getConstants: () => ({ BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null }),
      addNetworkingHandler() {},
      createFromParts: (parts, blobId) => {
        const buffers = parts.map(({ type, data }) =>
          type === 'blob' ? this.#readBlob(data) : Buffer.from(data),
        );
        this.#blobs.set(blobId, Buffer.concat(buffers));
      },
      release: blobId => this.#blobs.delete(blobId),
    });
    runtime.registerModule('FileReaderModule', {
      // For invalid UTF-8, iOS resolves nil and Android substitutes U+FFFD.
      readAsText: async blob => {
        const bytes = this.#readBlob(blob);
        if (this.#device.isIos && !isUtf8(bytes)) return undefined;
        return bytes.toString();
      },
      readAsDataURL: async blob =>
        `data:application/octet-stream;base64,${this.#readBlob(blob).toString('base64')}`,
    });
  }

  #readBlob({ blobId, offset, size }) {
    return this.#blobs.get(blobId).subarray(offset, offset + size);
  }

  #encodeBody(bytes, responseType) {
    if (responseType === 'text') return bytes.toString();
    if (responseType === 'base64') return bytes.toString('base64');
    const blobId = randomUUID();
    this.#blobs.set(blobId, bytes);
    return { blobId, offset: 0, size: bytes.length };
  }

  #getResponse({ method, url, headers }) {
    if (url.startsWith('file://')) {
      const body = this.#device.fileSystem.readFile(convertUriToPath(url));
      return { status: 200, body };
    }
    const request = { method, url, headers: { ...headers } };
    this.requests.push(request);
    return this.handleRequest(request);
  }

  #sendResponse(requestId, request) {
    const emitEvent = (name, ...values) =>
      this.#device.runtime.emitDeviceEvent(name, [requestId, ...values]);
    const response = this.#getResponse(request);
    if (!response) {
      emitEvent('didCompleteNetworkResponse', 'No connection', false);
      return;
    }
    const bytes = Buffer.from(response.body);
    const body = this.#encodeBody(bytes, request.responseType);
    emitEvent('didReceiveNetworkResponse', response.status, {}, request.url);
    emitEvent('didReceiveNetworkData', body);
    emitEvent('didCompleteNetworkResponse', null, false);
  }
}
