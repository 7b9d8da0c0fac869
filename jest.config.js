function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{js,ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(backend|e2e)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['<rootDir>/test/setup-native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-app.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, the first render in a file also transforms React Native's lazy modules.
  testTimeout: 60_000,
};
