// Installs and builds whatever is missing or out of date. With --tests, also what only tests and benchmarks need.
import { ensurePreview, hasPackages, installPackages } from './project.js'
import { ensureSystem, NEEDS } from './system.js'

ensureSystem(process.argv.includes('--tests') ? Object.values(NEEDS) : [NEEDS.ffmpeg])

if (!hasPackages()) {
  // better-sqlite3 compiles where it cannot download a build.
  ensureSystem([NEEDS.compiler])
  installPackages()
}

ensurePreview()
