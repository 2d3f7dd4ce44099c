/** Names shared by scripts/map, which writes the tiles and glyphs, and the style that draws them. */

/** No spaces, because each name becomes part of a file URL. */
export const MAP_FONTS = { regular: 'NotoSansRegular', medium: 'NotoSansMedium' };

export type MapLayerName =
  | 'land'
  | 'water'
  | 'urban'
  | 'borders'
  | 'regions'
  | 'countries'
  | 'towns'
  | 'parks'
  | 'rivers'
  | 'buildings'
  | 'railways'
  | 'roads'
  | 'districts'
  | 'houses';

export type RoadClass = 'major' | 'minor' | 'service' | 'path';
