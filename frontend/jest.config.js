const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  testTimeout: 60_000,
  // A worker's heap grows with each test file, to over 1 GB. Under CPU load, a process of that size
  // takes longer to exit than the 500 ms after which Jest kills it and reports a leak.
  workerIdleMemoryLimit: '400MB',
};
