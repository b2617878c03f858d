const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  restoreMocks: true,
};

function nativeProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/native/**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/lib/**/*.test.ts', '<rootDir>/tests/core/**/*.test.ts'],
    },
    nativeProject('ios'),
    nativeProject('android'),
  ],
};
