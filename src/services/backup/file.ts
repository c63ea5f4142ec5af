import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { isBackupName } from '@/domain/backup/format';

export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<ArrayBuffer | Uint8Array>;
  /** Removes the copy that the picker made. */
  release(): void;
}

export interface OfferedFile {
  size: number;
  /** Whether it is known to have left the app. The share sheet answers the same when it is cancelled. */
  delivered: boolean;
}

/** Removes the backups that were handed to the share sheet, since they hold words that may be erased by now. */
export function removeOfferedFiles(): void {
  for (const entry of Paths.cache.list()) if (isBackupName(entry.name)) entry.delete();
}

export async function offerFile(name: string, text: string): Promise<OfferedFile> {
  removeOfferedFiles();
  const file = new File(Paths.cache, name);
  file.create();
  file.write(text);
  const { size } = file;
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  // On Android the receiving app may read the file after the sheet has closed, so it stays until the next tidy-up.
  if (Platform.OS === 'ios') removeOfferedFiles();
  return { size, delivered: false };
}

/** Null when the user cancels. Any type can be picked, since Android's providers often know JSON as plain bytes. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, bytes: () => file.bytes(), release: () => file.delete() };
}
