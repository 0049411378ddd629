const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  'fast-check',
  'pure-rand',
]

// Logic that imports no native module behaves alike on both platforms, so it runs once.
const LOGIC_DIRECTORIES = ['backup', 'database', 'domain', 'faults', 'i18n', 'release', 'storage'].map(
  name => `<rootDir>/test/${name}/`,
)

function createProject(displayName, overrides) {
  return {
    displayName,
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    ...overrides,
  }
}

function createPlatformProject(platform, otherPlatform) {
  return createProject(platform, {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: [...LOGIC_DIRECTORIES, `\\.${otherPlatform}\\.test\\.js$`],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeModules.js'],
  })
}

module.exports = {
  testTimeout: 60000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('logic', { testMatch: LOGIC_DIRECTORIES.map(directory => `${directory}**/*.test.js`) }),
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
}
