import type { BackupFileService, PickedFile } from '../../src/services/backup/BackupFileService';

function downloadFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) resolve(null);
      else
        resolve({
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        });
    };
    input.click();
  });
}

/** A download stands in for the share sheet and the directory picker, a file input for the picker. */
export const browserFileService: BackupFileService = {
  shareFile: downloadFile,
  saveToDirectory: (fileName, content) => downloadFile(fileName, content).then(() => true),
  pickFile,
  clearCachedFiles: () => undefined,
};
