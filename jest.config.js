const shared = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1' },
};

module.exports = {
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
