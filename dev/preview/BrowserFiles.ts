import type {
  ExportMethod,
  FileService,
  OutputFile,
  PickBinaryFileResult,
  PickFileOptions,
  PickFileResult,
} from '../../services/files/FileService';

function openFileDialog(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** The browser's file dialog stands in for the picker, and a download for the save dialog and the share sheet. */
export class BrowserFiles implements FileService {
  async pickTextFile({ maxBytes }: PickFileOptions): Promise<PickFileResult> {
    const file = await openFileDialog();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    const text = await file.text();
    return text.includes('\uFFFD')
      ? { status: 'notUtf8' }
      : { status: 'picked', name: file.name, text };
  }

  async pickBinaryFile({
    maxBytes,
  }: PickFileOptions): Promise<PickBinaryFileResult> {
    const file = await openFileDialog();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { status: 'picked', name: file.name, bytes };
  }

  async exportFile(
    { fileName, mimeType, chunks }: OutputFile,
    method: ExportMethod,
  ) {
    const parts: BlobPart[] = [];
    for await (const chunk of chunks) parts.push(chunk.slice());
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = fileName;
    link.click();
    return method === 'save' ? 'saved' : 'shared';
  }

  async shareText(text: string) {
    await this.exportFile(
      { fileName: 'shared.txt', mimeType: 'text/plain', chunks: [text] },
      'share',
    );
    return 'shared' as const;
  }

  /** The stand-in camera writes no photo. */
  deleteFile() {
    return Promise.resolve();
  }
}
