import type {
  FileService,
  PickFileOptions,
  PickFileResult,
  TextFile,
} from '../../services/files/FileService';

function openFileDialog(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** The browser's file dialog stands in for the picker, and a download for the share sheet. */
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

  async shareTextFile({ fileName, mimeType, chunks }: TextFile) {
    const parts: string[] = [];
    for await (const chunk of chunks) parts.push(chunk);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = fileName;
    link.click();
    return 'shared' as const;
  }

  shareText(text: string) {
    return this.shareTextFile({
      fileName: 'shared.txt',
      mimeType: 'text/plain',
      chunks: [text],
    });
  }

  /** The stand-in camera writes no photo. */
  deleteFile() {
    return Promise.resolve();
  }
}
