import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { PostcodeSource } from '@tickover/geocoder/builder';
import type { Feature, FeatureCollection } from 'geojson';

import { getPostcodeRegionCode } from './region-names';

export interface LocalData {
  /** The features of each OpenStreetMap extract, with their tags as properties. */
  extracts: Feature[][];
  postcodes: PostcodeSource[];
  seaFeatures: Feature[];
  naturalEarthFeatures: Feature[];
}

/** Reads the files that docs/map-data.md lists, and ignores any others. */
export function readDataDirectory(dataDirectory: string | undefined): LocalData {
  const filePaths = listDataFiles(dataDirectory);
  const findFiles = (pattern: RegExp): string[] =>
    filePaths.filter((filePath) => pattern.test(path.basename(filePath)));
  return {
    extracts: findFiles(/\.osm\.pbf$/).map(exportExtract),
    postcodes: findFiles(/^postcodes.*\.tsv(\.gz)?$/).flatMap(readPostcodes),
    seaFeatures: findFiles(/^sea.*\.geojson(\.gz)?$/).flatMap(readFeatures),
    naturalEarthFeatures: findFiles(/^natural-earth.*\.geojson(\.gz)?$/).flatMap(readFeatures),
  };
}

export function listDataFiles(dataDirectory: string | undefined): string[] {
  if (dataDirectory === undefined) return [];
  return readdirSync(dataDirectory)
    .sort()
    .map((fileName) => path.resolve(dataDirectory, fileName));
}

function readText(filePath: string): string {
  const bytes = readFileSync(filePath);
  return (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

function readFeatures(filePath: string): Feature[] {
  return (JSON.parse(readText(filePath)) as FeatureCollection).features;
}

/** One object for each line after the header, keyed by the header's column names. */
export function readTsv(filePath: string): Record<string, string>[] {
  const [columnNames, ...rows] = readText(filePath)
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  return rows.map((cells) =>
    Object.fromEntries(columnNames.map((name, index) => [name, cells[index] ?? ''])),
  );
}

function readPostcodes(filePath: string): PostcodeSource[] {
  return readTsv(filePath).map((row, rowIndex) => {
    const [lat, lon] = [parseFloat(row.lat), parseFloat(row.lon)];
    if (!row.country || !row.postcode || Number.isNaN(lat + lon)) {
      throw new Error(`${filePath}:${rowIndex + 2} needs country, postcode, lat and lon`);
    }
    const regionCode = getPostcodeRegionCode(row.country, row.admin1_code);
    // Canadian rows list their neighbourhoods in brackets.
    const town = row.place_name.replace(/ \(.*/, '');
    return { postcode: row.postcode, town, regionCode, lat, lon };
  });
}

function exportExtract(filePath: string): Feature[] {
  const output = runOsmium([
    'export',
    filePath,
    '-f',
    'geojsonseq',
    '-x',
    'print_record_separator=false',
  ]);
  // Parsed by line, because the whole output can exceed the maximum length of a string.
  const features: Feature[] = [];
  for (
    let start = 0, end = output.indexOf('\n');
    end >= 0;
    start = end + 1, end = output.indexOf('\n', start)
  ) {
    features.push(JSON.parse(output.toString('utf8', start, end)) as Feature);
  }
  return features;
}

function runOsmium(args: string[]): Buffer {
  try {
    return execFileSync('osmium', args, { maxBuffer: Infinity });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Error('MAP_DATA_DIR has .osm.pbf files, which need osmium-tool on PATH', {
      cause: error,
    });
  }
}
