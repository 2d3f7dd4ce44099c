const { getDefaultConfig } = require('expo/metro-config');

// The `@/` alias comes from `paths` in tsconfig.json, which Expo's resolver reads.
module.exports = getDefaultConfig(__dirname);
