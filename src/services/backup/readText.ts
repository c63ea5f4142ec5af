import type { ChosenFile } from './file';

/** A chosen file's text, or why it has none. The file is released either way. */
export async function readText(
  file: ChosenFile,
  maxBytes: number,
): Promise<string | { cause: 'tooLarge' | 'notUtf8' }> {
  try {
    if (file.size > maxBytes) return { cause: 'tooLarge' };
    const bytes = await file.bytes();
    try {
      return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
      return { cause: 'notUtf8' };
    }
  } finally {
    file.release();
  }
}
