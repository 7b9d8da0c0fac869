function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{js,ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(backend|e2e)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')] };
