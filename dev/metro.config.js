const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without the repository root, edits to the app do not reach Fast Refresh.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
