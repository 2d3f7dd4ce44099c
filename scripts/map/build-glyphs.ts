import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { zipSync } from 'fflate';
import { range } from 'fontnik';

import { MAP_FONTS } from '@/constants/map-data';

const FONT_FILES = {
  [MAP_FONTS.regular]: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  [MAP_FONTS.medium]: '@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf',
};
const RANGE_SIZE = 256;
// Latin, Greek and Cyrillic; Latin Extended Additional; punctuation.
const RANGE_STARTS = [0, 256, 512, 768, 1024, 7680, 8192];

/** MapLibre Native draws nothing of a tile whose labels need a missing glyph range. */
export function hasGlyphs(text: string): boolean {
  return [...text].every((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return RANGE_STARTS.includes(codePoint - (codePoint % RANGE_SIZE));
  });
}

/** A ZIP archive of `{fontstack}-{range}.pbf` files. */
export async function buildGlyphs(): Promise<Uint8Array> {
  const files = Object.entries(FONT_FILES).flatMap(([fontName, fontPath]) => {
    const font = readFileSync(require.resolve(fontPath));
    return RANGE_STARTS.map(async (start) => {
      const end = start + RANGE_SIZE - 1;
      return [
        `${fontName}-${start}-${end}.pbf`,
        await promisify(range)({ font, start, end }),
      ] as const;
    });
  });
  // A fixed time keeps the archive, and so its asset hash, the same from build to build.
  return zipSync(Object.fromEntries(await Promise.all(files)), { mtime: '2000-01-01' });
}
