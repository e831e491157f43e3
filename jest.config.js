module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(content|server|e2e)/'],
  moduleNameMapper: {
    '\\.(flac|m4a|wav|webp)$': '<rootDir>/dev/testing/assetStub.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: ['/node_modules/(?!(uuid|@formatjs)/)'],
  testTimeout: 60_000,
};
