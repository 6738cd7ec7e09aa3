/** The tests that run on the native core named in PHONE. */
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  rootDir: `${__dirname}/../..`,
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1' },
};

const [untransformed, ...others] = transformIgnorePatterns;

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: `${process.env.PHONE} core`,
      testMatch: [
        '<rootDir>/test/{scenarios,scheduler,lives/lives}.test.ts',
        `<rootDir>/test/native/{both,${process.env.PHONE}}.core.ts`,
      ],
    },
    {
      ...shared,
      displayName: `${process.env.PHONE} app`,
      preset: `jest-expo/${process.env.PHONE}`,
      transformIgnorePatterns: [
        untransformed.replace('(?!(', '(?!(@reduxjs|immer|react-redux|'),
        ...others,
      ],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            caller: { name: 'metro', bundler: 'jest', platform: process.env.PHONE },
            plugins: ['dynamic-import-node'],
          },
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/test/native/app/setup.ts'],
      testMatch: ['<rootDir>/test/native/app/*.app.ts'],
    },
  ],
};
