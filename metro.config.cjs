const { readFileSync } = require('node:fs')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

// Metro's cache does not notice changes to the Babel set-up by itself.
const babelSetUp = ['./babel.config.cjs', './configs/inline-icons.cjs'].map(file => readFileSync(require.resolve(file), 'utf8'))

module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion: babelSetUp.join() })
