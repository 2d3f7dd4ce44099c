const aliases = {
  '^@/(.*)$': '<rootDir>/$1',
  // Jest's resolver misreads the subpath patterns in chrono-node's `exports`.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
};

const sharedOptions = {
  moduleNameMapper: aliases,
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/', '<rootDir>/server/dist/'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    testEnvironment: 'node',
    setupFiles: ['<rootDir>/test/setup-node.ts'],
    transform: {
      '\\.[cm]?[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform: 'web', isServer: true } },
      ],
    },
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    // Screens are tested as they ship: compiled by the React Compiler.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup-phone.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify/flash-list|@notifee|@maplibre/maplibre-react-native|uuid))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // With an empty cache, the first screen test also compiles the modules that load lazily.
  testTimeout: 60_000,
  projects: [
    createNodeProject('packages', ['<rootDir>/__tests__/packages/**/*.test.ts']),
    createNodeProject('server', ['<rootDir>/__tests__/server/**/*.test.ts']),
    {
      ...createNodeProject('client', ['<rootDir>/__tests__/**/*.test.ts']),
      testPathIgnorePatterns: ['<rootDir>/__tests__/(packages|server)/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
