import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile, OfferedFile } from './file';

/** A browser does not say when a download has been read. */
const KEEP_DOWNLOAD_MS = 60_000;

/** A download leaves no copy with the app. */
export function removeOfferedFiles(): void {}

export async function offerFile(name: string, text: string): Promise<OfferedFile> {
  const file = new Blob([text], { type: 'application/json' });
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
  return { size: file.size, delivered: true };
}

export async function chooseFile(): Promise<ChosenFile | null> {
  const { file, uri } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
  if (!file || !uri) return null;
  return { name: file.name, size: file.size, bytes: () => file.arrayBuffer(), release: () => URL.revokeObjectURL(uri) };
}
