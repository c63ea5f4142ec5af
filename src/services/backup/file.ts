import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ChosenFile {
  size: number;
  bytes(): Promise<ArrayBuffer | Uint8Array>;
  /** Removes the copy that the picker made. */
  release(): void;
}

/** Hands the file to the share sheet and returns its size. It stays in the cache, where its taker may read it later. */
export async function offerFile(name: string, text: string): Promise<number> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  const { size } = file;
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  return size;
}

/** Null when the user cancels. Any type can be picked, since Android's providers often know JSON as plain bytes. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { size: file.size, bytes: () => file.bytes(), release: () => file.delete() };
}
