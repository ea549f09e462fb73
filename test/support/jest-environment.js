import path from 'node:path'
import { pathToFileURL } from 'node:url'

import { TestEnvironment } from 'jest-environment-node'

/**
 * Jest's sandbox cannot load native ES modules or addons, so the backend and the audio engine are loaded out here and
 * handed in as globals: `startBackend`, `audioFiles`, and `importNative(pathFromRoot | packageName)`.
 */
export default class extends TestEnvironment {
  constructor (config, context) {
    super(config, context)

    const fromRoot = file => pathToFileURL(path.join(config.projectConfig.rootDir, file)).href
    const importNative = name => import(name.endsWith('.js') ? fromRoot(name) : name)

    Object.assign(this.global, {
      importNative,
      startBackend: async options => (await importNative('test/support/backend.js')).startBackend(options),
      // Binary data crosses the sandbox's edge, where `instanceof` has to agree.
      ArrayBuffer,
      Float32Array
    })
  }

  async setup () {
    await super.setup()
    this.global.audioFiles = await this.global.importNative('test/support/audio-files.js')
  }
}
