export interface PickedFile {
  /** Null if the provider does not report a size. */
  byteCount: number | null;
  readBytes: () => Promise<Uint8Array>;
}

export interface BackupFileService {
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile: (fileName: string, content: string) => Promise<void>;
  /** Resolves with false on cancel. Null where the share sheet can already save a file. */
  saveToDirectory: ((fileName: string, content: string) => Promise<boolean>) | null;
  /** Resolves with null on cancel. */
  pickFile: () => Promise<PickedFile | null>;
  /** Removes exported files and the picker's copies from the app's cache. */
  clearCachedFiles: () => void;
}
