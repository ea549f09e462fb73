// Lets Node import the app's audio output for phones, which is written for Metro.

const ALIASES = {
  'react-native-audio-api': './library.js',
  '@core/shared-clock': '../../../src/core/shared-clock/index.js'
}

export function resolve (specifier, context, next) {
  if (specifier in ALIASES) return next(new URL(ALIASES[specifier], import.meta.url).href, context)
  const lacksExtension = /^\.\/[\w-]+$/.test(specifier)
  return next(lacksExtension ? `${specifier}.js` : specifier, context)
}
