import path from 'node:path'

export const ROOT = path.resolve(import.meta.dirname, '../../..')
export const LIBRARY = path.join(ROOT, 'node_modules/react-native-audio-api')
export const BUILD_FOLDER = path.join(ROOT, '.cache/phone-core')

/** @param {'patched' | 'published'} variant */
export const binaryPath = variant => path.join(BUILD_FOLDER, `${variant}.node`)
