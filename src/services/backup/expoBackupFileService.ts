import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { BackupFileService, PickedFile } from './BackupFileService';

const JSON_MIME_TYPE = 'application/json';
const EXPORT_DIRECTORY_NAME = 'exports';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const pickerCancellationSchema = v.object({ code: v.literal('ERR_PICKER_CANCELLED') });

async function shareFile(fileName: string, content: string): Promise<void> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(content);
  // The file is kept, because the receiver may still be reading it when the sheet closes.
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
}

async function saveToDirectory(fileName: string, content: string): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(fileName, JSON_MIME_TYPE).write(content);
    return true;
  } catch (error) {
    if (v.is(pickerCancellationSchema, error)) return false;
    throw error;
  }
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Android providers often report JSON as application/octet-stream.
    type: '*/*',
    // Android reads the content URI directly; iOS can only read a copy.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  const asset = assets?.[0];
  if (!asset) return null;
  return { byteCount: asset.size ?? null, readBytes: () => new File(asset.uri).bytes() };
}

function clearCachedFiles(): void {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export function createExpoBackupFileService(): BackupFileService {
  return {
    shareFile,
    saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null,
    pickFile,
    clearCachedFiles,
  };
}
