// A browser runs worklets as plain functions, so it needs neither their source text nor the native
// branches of Reanimated.
const WEB_CONFIG = {
  presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
  plugins: [
    [
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web' && !caller.isServer)
    ? WEB_CONFIG
    : { presets: ['babel-preset-expo'] };
