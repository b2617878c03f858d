// The bundles read the zone from the process, which a test cannot change once it runs.
process.env.TZ = 'Asia/Kolkata';

module.exports = {
  testTimeout: 120_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    rootDir: `${__dirname}/../..`,
    testMatch: ['<rootDir>/tests/bundles/*.test.ts'],
    globals: { platform },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^react-native$': '<rootDir>/tests/bundles/platform.ts' },
    // Expo's own stand-ins for its native side come as TypeScript.
    transformIgnorePatterns: ['/node_modules/(?!expo-(modules-core|file-system)/)'],
  })),
};
