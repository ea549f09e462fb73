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
  'nanoid'
]

const shared = {
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  testEnvironment: '<rootDir>/test/support/jest-environment.js'
}

const onPhone = platform => ({
  ...reactNativePreset,
  ...shared,
  haste: { ...reactNativePreset.haste, defaultPlatform: platform },
  transform: { ...shared.transform, '\\.(png|m4a)$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] }
})

const wholeApp = platform => ({
  ...onPhone(platform),
  displayName: platform,
  testMatch: ['<rootDir>/test/phone/**/*.test.js']
})

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['<rootDir>/src/core/**/*.test.js', '<rootDir>/test/app/**/*.test.js']
    },
    {
      ...onPhone('ios'),
      displayName: 'screens',
      testMatch: ['<rootDir>/src/{views,styles}/**/*.test.js']
    },
    wholeApp('ios'),
    wholeApp('android')
  ]
}
