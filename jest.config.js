import reactNativePreset from '@react-native/jest-preset/jest-preset.js'

// These packages ship ES modules, JSX or Flow, so Babel has to read them.
const untranspiled = [
  'react-native',
  '@react-native',
  'react-router-native',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'nanoid',
  'p-limit',
  'pretty-bytes',
  'yocto-queue'
]

const shared = {
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  testEnvironment: '<rootDir>/test/support/jest-environment.js'
}

const onPhone = (platform, ...testMatch) => ({
  ...reactNativePreset,
  ...shared,
  displayName: platform,
  testMatch: ['<rootDir>/test/phone/**/*.test.js', ...testMatch],
  setupFiles: [...reactNativePreset.setupFiles, '<rootDir>/test/support/known-warnings.js'],
  haste: { ...reactNativePreset.haste, defaultPlatform: platform },
  transform: { ...shared.transform, '\\.(png|m4a)$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] }
})

export default {
  // With an empty cache, a project's first test also waits for Babel to read React Native.
  testTimeout: 180_000,
  // The default leaves a core idle, which is half of a small machine.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/configs/jest-sequencer.cjs',
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['<rootDir>/src/core/**/*.test.js', '<rootDir>/test/app/**/*.test.js']
    },
    onPhone('ios', '<rootDir>/src/{views,styles}/**/*.test.js'),
    onPhone('android')
  ]
}
