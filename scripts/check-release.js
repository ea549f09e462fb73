// Xcode and Gradle run this before they bundle a release, so that a bad address fails the build and not the launch.
import { readFileSync } from 'node:fs'

import { readBackendUrl } from '../src/core/device/backend-url.js'

const { backendUrl } = JSON.parse(readFileSync(new URL('../app.json', import.meta.url)))

try {
  console.log(`This release talks to ${readBackendUrl(backendUrl, 'release')}`)
} catch (error) {
  // Xcode lists lines that start like this among the build's errors.
  console.error(`error: ${error.message}`)
  process.exitCode = 1
}
