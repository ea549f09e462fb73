// react-native-audio-api's own JavaScript, on its C++ core.

import fs from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import { hostFactories } from './host-objects.js'
import { LIBRARY, binaryPath } from './paths.js'

const require = createRequire(import.meta.url)

/** By id. The core takes id 0 to mean no listener. */
export const listeners = [null]

export function loadCore (variant) {
  if (!fs.existsSync(binaryPath(variant))) throw new Error("The phone's audio core is not built: run node test/engine/build.js.")
  return require(binaryPath(variant))
}

/** What the native module does when the library first asks React Native for it. */
function install () {
  Object.assign(globalThis, hostFactories(loadCore('patched')), {
    AudioEventEmitter: { addAudioEventListener: (_, listener) => String(listeners.push(listener) - 1) }
  })
}

require.cache[require.resolve('react-native')] = { loaded: true, exports: { TurboModuleRegistry: { get: () => ({ install }) } } }

export const [AudioContext, GainNode] = ['AudioContext', 'GainNode']
  .map(name => require(path.join(LIBRARY, `lib/commonjs/core/${name}.js`)).default)
