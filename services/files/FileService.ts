export type PickFileOptions = {
  kind: 'backup' | 'spreadsheet';
  maxBytes: number;
};

export type PickFileFailure = 'tooLarge' | 'notUtf8' | 'unreadable';

export type PickFileResult =
  | { status: 'picked'; name: string; text: string }
  | { status: 'cancelled' }
  | { status: PickFileFailure };

export type TextFile = {
  fileName: string;
  mimeType: string;
  /** Written one at a time. A chunk must not end inside a surrogate pair. */
  chunks: Iterable<string> | AsyncIterable<string>;
};

/** `shared` means that the user chose a destination; neither platform confirms delivery. */
export type ShareResult = 'shared' | 'dismissed';

export interface FileService {
  /** Never rejects. A file larger than `maxBytes` is not read. */
  pickTextFile(options: PickFileOptions): Promise<PickFileResult>;
  /** Rejects when the file cannot be written or `chunks` throws. */
  shareTextFile(file: TextFile): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
  /** Resolves when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}
