export type PickFileOptions = {
  kind: 'backup' | 'spreadsheet';
  maxBytes: number;
};

export type PickFileFailure = 'tooLarge' | 'notUtf8' | 'unreadable';

export type PickFileResult =
  | { status: 'picked'; name: string; text: string }
  | { status: 'cancelled' }
  | { status: PickFileFailure };

export type PickBinaryFileResult =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'cancelled' }
  | { status: Exclude<PickFileFailure, 'notUtf8'> };

/** A string is written as UTF-8, and must not end inside a surrogate pair. */
export type FileChunk = string | Uint8Array;

export type OutputFile = {
  fileName: string;
  mimeType: string;
  /** Written one at a time. */
  chunks: Iterable<FileChunk> | AsyncIterable<FileChunk>;
};

/** `save` opens the system's save dialog, and `share` its share sheet. */
export type ExportMethod = 'save' | 'share';

/** `shared` means that the user chose a destination. Android reports most completed shares as `dismissed`. */
export type ShareResult = 'shared' | 'dismissed';

/** Only `saved` confirms that the file was written. */
export type ExportResult = 'saved' | ShareResult;

export interface FileService {
  /** Never rejects. A file larger than `maxBytes` is not read. */
  pickTextFile(options: PickFileOptions): Promise<PickFileResult>;
  /** Like `pickTextFile`, without decoding. */
  pickBinaryFile(options: PickFileOptions): Promise<PickBinaryFileResult>;
  /** Rejects when the file cannot be written or `chunks` throws. */
  exportFile(file: OutputFile, method: ExportMethod): Promise<ExportResult>;
  shareText(text: string): Promise<ShareResult>;
  /** Resolves when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}
