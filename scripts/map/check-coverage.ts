/**
 * Usage: tsx scripts/map/check-coverage.ts DATA_DIRECTORY
 * Builds the map into a temporary directory, then checks detection and geocoding against the
 * directory's address-cases.tsv and a sample of the addresses in its extracts.
 */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createGeocoder, detectAddresses, type Geocoder } from '@tickover/geocoder';
import { getDistanceMeters } from '@tickover/geocoder/builder';

import { runMain } from '../run-node';
import { buildMap } from './build-map';
import { listHouses } from './extract-addresses';
import { MAP_FILE_NAMES } from './map-files';
import { type LocalData, readDataDirectory, readTsv } from './read-data-directory';
import { type AddressCase, sampleAddresses } from './sample-addresses';

const MAX_ERROR_METERS = 50;
const MIN_PASS_RATE = 0.95;
const SAMPLE_SIZE = 1000;

async function buildGeocoder(localData: LocalData): Promise<Geocoder> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tickover-map-'));
  try {
    await buildMap(localData, outputDirectory);
    return createGeocoder(readFileSync(path.join(outputDirectory, MAP_FILE_NAMES.index)));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function describeFailure(geocoder: Geocoder, addressCase: AddressCase): string | null {
  const [range] = detectAddresses(addressCase.text);
  if (!range) return 'not detected';
  const result = geocoder.geocode(addressCase.text.slice(range.start, range.end));
  if (!result) return 'not found';
  const errorMeters = Math.round(getDistanceMeters(result, addressCase));
  return errorMeters > MAX_ERROR_METERS ? `${errorMeters} m from ${result.label}` : null;
}

function checkAddresses(title: string, geocoder: Geocoder, cases: AddressCase[]): boolean {
  const failures = cases.flatMap((addressCase) => {
    const failure = describeFailure(geocoder, addressCase);
    return failure ? `  ${JSON.stringify(addressCase.text)}: ${failure}` : [];
  });
  const passCount = cases.length - failures.length;
  console.log(
    [`${title}: ${passCount} of ${cases.length} within ${MAX_ERROR_METERS} m`, ...failures].join(
      '\n',
    ),
  );
  return passCount / cases.length >= MIN_PASS_RATE;
}

function checkNonAddresses(texts: string[]): boolean {
  const detectedTexts = texts.filter((text) => detectAddresses(text).length > 0);
  console.log(
    [`Non-addresses: ${detectedTexts.length} of ${texts.length} detected`, ...detectedTexts].join(
      '\n  ',
    ),
  );
  return detectedTexts.length === 0;
}

async function main(): Promise<void> {
  const dataDirectory = process.argv.at(2);
  if (!dataDirectory) throw new Error('usage: check-coverage.ts DATA_DIRECTORY');
  const rows = readTsv(path.join(dataDirectory, 'address-cases.tsv'));
  const localData = readDataDirectory(dataDirectory);
  const geocoder = await buildGeocoder(localData);

  const listedCases = rows
    .filter((row) => row.is_address === 'true')
    .map(({ text, lat, lon }) => ({ text, lat: Number(lat), lon: Number(lon) }));
  const results = [
    checkAddresses('Listed addresses', geocoder, listedCases),
    checkAddresses(
      'Sampled addresses',
      geocoder,
      sampleAddresses(listHouses(localData.extracts.flat()), SAMPLE_SIZE),
    ),
    checkNonAddresses(rows.filter((row) => row.is_address === 'false').map(({ text }) => text)),
  ];
  if (results.includes(false))
    throw new Error(`a pass rate is below ${MIN_PASS_RATE}, or a non-address was detected`);
}

runMain(main);
