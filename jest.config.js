function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{js,ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(backend|e2e|plugins)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['<rootDir>/test/setup-native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-app.ts'],
  };
}

// Config plugins run in Node, and generate both platforms in one run.
const pluginProject = { displayName: 'plugins', roots: ['<rootDir>/plugins'], transform: {} };

module.exports = {
  projects: [createProject('ios'), createProject('android'), pluginProject],
  // With a cold cache, the first render in a file also transforms React Native's lazy modules.
  testTimeout: 60_000,
};
