/** Writes version 3 of https://github.com/protomaps/PMTiles. The `pmtiles` package only reads. */
import { gzipSync } from 'node:zlib';

import { Compression, TileType, zxyToTileId } from 'pmtiles';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
  /** An uncompressed Mapbox Vector Tile. */
  bytes: Uint8Array;
}

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

interface Entry {
  tileId: number;
  offset: number;
  length: number;
  /** 1 for a tile, 0 for a leaf directory. */
  runLength: number;
}

const HEADER_LENGTH = 127;
// A reader starts by requesting this many bytes. Metro's development server announces them all
// even for a shorter file, so the response would never end.
const MIN_ARCHIVE_LENGTH = 16_384;
const LEAF_ENTRY_COUNT = 4096;
const WORLD_BOUNDS = [-180, -85, 180, 85];

/** `tiles` must not be empty. */
export function encodePmtiles(tiles: Tile[], { minZoom, maxZoom }: ZoomRange): Buffer {
  const { entries, tileData, contentCount } = layOutTiles(tiles);
  const { rootDirectory, leafDirectories } = encodeDirectories(entries);
  const sections = [rootDirectory, gzipSync('{}'), leafDirectories, tileData];

  const header = Buffer.alloc(HEADER_LENGTH);
  let position = header.writeUInt8(3, header.write('PMTiles'));
  let sectionOffset = HEADER_LENGTH;
  for (const section of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(section.length), position);
    sectionOffset += section.length;
  }
  for (const count of [entries.length, entries.length, contentCount]) {
    position = header.writeBigUInt64LE(BigInt(count), position);
  }
  const isClustered = 1;
  for (const byte of [
    isClustered,
    Compression.Gzip,
    Compression.Gzip,
    TileType.Mvt,
    minZoom,
    maxZoom,
  ]) {
    position = header.writeUInt8(byte, position);
  }
  for (const degrees of WORLD_BOUNDS) position = header.writeInt32LE(degrees * 1e7, position);
  const centerZoom = minZoom;
  header.writeUInt8(centerZoom, position);
  return Buffer.concat([header, ...sections], Math.max(sectionOffset, MIN_ARCHIVE_LENGTH));
}

/** Stores identical tiles, such as those that are all land, once. */
function layOutTiles(tiles: Tile[]): { entries: Entry[]; tileData: Buffer; contentCount: number } {
  const contents: Buffer[] = [];
  const offsetsByContent = new Map<string, number>();
  let nextOffset = 0;
  const entries = tiles
    .map(({ zoom, x, y, bytes }) => ({ tileId: zxyToTileId(zoom, x, y), content: gzipSync(bytes) }))
    .sort((left, right) => left.tileId - right.tileId)
    .map(({ tileId, content }) => {
      const contentKey = content.toString('latin1');
      const offset = offsetsByContent.get(contentKey) ?? nextOffset;
      if (offset === nextOffset) {
        offsetsByContent.set(contentKey, offset);
        contents.push(content);
        nextOffset += content.length;
      }
      return { tileId, offset, length: content.length, runLength: 1 };
    });
  return { entries, tileData: Buffer.concat(contents), contentCount: contents.length };
}

/** The root lists only leaves, which keeps it inside the first 16 kB as the format requires. */
function encodeDirectories(entries: Entry[]): { rootDirectory: Buffer; leafDirectories: Buffer } {
  const leaves: Buffer[] = [];
  const rootEntries: Entry[] = [];
  let offset = 0;
  for (let start = 0; start < entries.length; start += LEAF_ENTRY_COUNT) {
    const leaf = encodeDirectory(entries.slice(start, start + LEAF_ENTRY_COUNT));
    leaves.push(leaf);
    rootEntries.push({ tileId: entries[start].tileId, offset, length: leaf.length, runLength: 0 });
    offset += leaf.length;
  }
  return { rootDirectory: encodeDirectory(rootEntries), leafDirectories: Buffer.concat(leaves) };
}

function encodeDirectory(entries: Entry[]): Buffer {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    // 0 is reserved for "directly after the previous entry".
    ...entries.map(({ offset }) => offset + 1),
  ];
  return gzipSync(Uint8Array.from(values.flatMap(encodeVarint)));
}

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}
