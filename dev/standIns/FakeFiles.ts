import type {
  ExportMethod,
  ExportResult,
  FileService,
  OutputFile,
  PickBinaryFileResult,
  PickFileOptions,
  PickFileResult,
  ShareResult,
} from '../../services/files/FileService';

type ExportedFile = {
  fileName: string;
  mimeType: string;
  method: ExportMethod;
  /** The string chunks, joined. */
  text: string;
  /** The binary chunks, joined. */
  bytes: Uint8Array;
};

export class FakeFiles implements FileService {
  pickResult: PickFileResult = { status: 'cancelled' };
  binaryPickResult: PickBinaryFileResult = { status: 'cancelled' };
  /** Applies to the save dialog too. With `failed`, `exportFile` and `shareText` reject. */
  shareResult: ShareResult | 'failed' = 'shared';
  /** Every file passed to `exportFile`, with either method. */
  sharedFiles: ExportedFile[] = [];
  sharedTexts: string[] = [];
  deletedPaths: string[] = [];

  async pickTextFile({ maxBytes }: PickFileOptions): Promise<PickFileResult> {
    const result = this.pickResult;
    const isTooLarge =
      result.status === 'picked' && new Blob([result.text]).size > maxBytes;
    return isTooLarge ? { status: 'tooLarge' } : result;
  }

  async pickBinaryFile({
    maxBytes,
  }: PickFileOptions): Promise<PickBinaryFileResult> {
    const result = this.binaryPickResult;
    const isTooLarge =
      result.status === 'picked' && result.bytes.length > maxBytes;
    return isTooLarge ? { status: 'tooLarge' } : result;
  }

  async exportFile(
    { fileName, mimeType, chunks }: OutputFile,
    method: ExportMethod,
  ): Promise<ExportResult> {
    let text = '';
    let bytes = new Uint8Array();
    for await (const chunk of chunks) {
      if (typeof chunk === 'string') text += chunk;
      else bytes = Uint8Array.from([...bytes, ...chunk]);
    }
    const result = this.getShareResult();
    this.sharedFiles.push({ fileName, mimeType, method, text, bytes });
    return result === 'shared' && method === 'save' ? 'saved' : result;
  }

  async shareText(text: string) {
    const result = this.getShareResult();
    this.sharedTexts.push(text);
    return result;
  }

  async deleteFile(path: string) {
    this.deletedPaths.push(path);
  }

  private getShareResult(): ShareResult {
    if (this.shareResult === 'failed') {
      throw new Error('Simulated share failure');
    }
    return this.shareResult;
  }
}
