module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(content|server|e2e)/'],
  moduleNameMapper: {
    '\\.(flac|m4a|wav|webp)$': '<rootDir>/dev/testing/assetStub.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  // Compiles for Node rather than Hermes, and spares numeric loops the sandbox's slow global lookup.
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { isServer: true } }] },
  sandboxInjectedGlobals: ['Math'],
  maxWorkers: '100%',
  transformIgnorePatterns: ['/node_modules/(?!(uuid|@formatjs)/)'],
  testTimeout: 60_000,
};
