import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { PMTiles } from 'pmtiles';

import { encodePmtiles, type Tile } from '@/scripts/map/encode-pmtiles';
import { readDataDirectory } from '@/scripts/map/read-data-directory';

describe('encodePmtiles', () => {
  const ZOOM = 7;
  // More tiles than one leaf directory holds. The tiles of a column are identical.
  const tiles: Tile[] = Array.from({ length: 5000 }, (_, index) => ({
    zoom: ZOOM,
    x: index % 100,
    y: Math.floor(index / 100),
    bytes: Uint8Array.of(index % 100),
  }));
  const bytes = encodePmtiles(tiles, { minZoom: ZOOM, maxZoom: ZOOM });
  const archive = new PMTiles({
    getKey: () => 'test',
    getBytes: async (offset, length) => ({
      data: Uint8Array.from(bytes.subarray(offset, offset + length)).buffer,
    }),
  });

  test.each([
    [0, 0],
    [42, 17],
    [99, 49],
  ])('writes tile %i, %i so that the pmtiles package reads it', async (x, y) => {
    const tile = await archive.getZxy(ZOOM, x, y);

    expect(tile && new Uint8Array(tile.data)).toEqual(Uint8Array.of(x));
  });

  test('pads a small archive to the length that a reader requests first', () => {
    expect(encodePmtiles([tiles[0]], { minZoom: ZOOM, maxZoom: ZOOM })).toHaveLength(16_384);
  });

  test('has no tile where none was given', async () => {
    expect(await archive.getZxy(ZOOM, 120, 120)).toBeUndefined();
  });
});

describe('readDataDirectory', () => {
  const HEADER = 'country\tpostcode\tplace_name\tadmin1_code\tlat\tlon\n';
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'tickover-map-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('reads gzipped postcodes, with the region codes of the town list', () => {
    writeFileSync(
      path.join(directory, 'postcodes.tsv.gz'),
      gzipSync(`${HEADER}CA\tM5V\tToronto\tON\t43.6\t-79.4\n`),
    );

    expect(readDataDirectory(directory).postcodes).toEqual([
      { postcode: 'M5V', town: 'Toronto', regionCode: 'CA.08', lat: 43.6, lon: -79.4 },
    ]);
  });

  test('names the line of a postcode with no position', () => {
    writeFileSync(path.join(directory, 'postcodes.tsv'), `${HEADER}CA\tM5V\tToronto\tON\n`);

    expect(() => readDataDirectory(directory)).toThrow('postcodes.tsv:2 needs');
  });
});
