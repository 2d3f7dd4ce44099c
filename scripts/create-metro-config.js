const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.dirname(__dirname);
const MAP_ASSET_EXTENSIONS = ['bin', 'pmtiles'];
const OUTPUT_DIRECTORIES = ['build/web', 'dist', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(REPOSITORY_ROOT, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

/** The `@/` alias needs no rule: Expo reads `paths` from the tsconfig.json in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Without the repository root, edits to the app do not reach Fast Refresh in dev/.
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.assetExts.push(...MAP_ASSET_EXTENSIONS);
  config.resolver.blockList.push(...OUTPUT_DIRECTORIES.map(createDirectoryPattern));
  return config;
}

module.exports = { createMetroConfig };
