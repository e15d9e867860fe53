function project(platform) {
  const { watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    // Tests in plain .ts files need no React Native, and run under Vitest.
    testMatch: ['<rootDir>/**/*.test.tsx'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      '^\\./ExpoSQLite$': '<rootDir>/testing/jest/sqliteModule.ts',
    },
    setupFilesAfterEnv: ['<rootDir>/testing/jest/setup.ts'],
  };
}

module.exports = { projects: [project('android'), project('ios')], testTimeout: 60_000 };
