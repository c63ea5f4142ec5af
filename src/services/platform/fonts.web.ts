import { Asset } from 'expo-asset';

import { FONTS } from '@/constants/fonts';

/** A browser swaps fonts in as they arrive. expo-font would watch for that by laying out test text, which is slow. */
export async function loadFonts(): Promise<void> {
  for (const [family, file] of Object.entries(FONTS)) {
    const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
    document.fonts.add(face);
    face.load().catch(() => {});
  }
}
