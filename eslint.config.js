const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', 'server/dist/', 'android/', 'ios/', '**/.expo/'] },
  expoConfig,
]);
