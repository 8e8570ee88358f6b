import type {
  FileService,
  PickFileOptions,
  PickFileResult,
  ShareResult,
  TextFile,
} from '../../services/files/FileService';

export class FakeFiles implements FileService {
  pickResult: PickFileResult = { status: 'cancelled' };
  /** With `failed`, both share methods reject. */
  shareResult: ShareResult | 'failed' = 'shared';
  sharedFiles: { fileName: string; mimeType: string; text: string }[] = [];
  sharedTexts: string[] = [];
  deletedPaths: string[] = [];

  async pickTextFile({ maxBytes }: PickFileOptions): Promise<PickFileResult> {
    const result = this.pickResult;
    const isTooLarge =
      result.status === 'picked' && new Blob([result.text]).size > maxBytes;
    return isTooLarge ? { status: 'tooLarge' } : result;
  }

  async shareTextFile({ fileName, mimeType, chunks }: TextFile) {
    let text = '';
    for await (const chunk of chunks) text += chunk;
    const result = this.getShareResult();
    this.sharedFiles.push({ fileName, mimeType, text });
    return result;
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
