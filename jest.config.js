const shared = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1' },
};

module.exports = {
  // Only a hang should end a test, however busy the machine is.
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/adapters/'],
    },
    {
      ...shared,
      displayName: 'adapters',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/adapters/**/*.test.ts'],
    },
  ],
};
