function project(platform) {
  const { watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    // Tests in plain .ts files need no React Native, and run under Vitest.
    testMatch: ['<rootDir>/**/*.test.tsx'],
    // qr ships only as an ES module.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((one) =>
      one.replace('(?!(', '(?!(qr/|'),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      '^\\./ExpoSQLite$': '<rootDir>/testing/jest/sqliteModule.ts',
    },
    setupFilesAfterEnv: ['<rootDir>/testing/jest/setup.ts'],
  };
}

// With an empty cache, the first test of a file also waits for Babel to compile the whole app.
module.exports = { projects: [project('android'), project('ios')], testTimeout: 240_000 };
