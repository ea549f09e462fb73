// Runs lint and every test, or the stages named: `npm test -- lint engine`.
import os from 'node:os'

import { run, say, stop, tool } from './setup/run.js'
import { filesIn } from './setup/stamp.js'

const node = (...args) => [process.execPath, ...args]

// Node's default concurrency leaves a core idle, which is half of a small machine.
// A test that fails can leave an audio context or a server open, which would keep its process alive.
function nodeTests (folders, { ending = '.test.js', concurrency = os.availableParallelism() } = {}) {
  const files = folders.flatMap(filesIn).filter(name => name.endsWith(ending))
  return node('--test', '--test-force-exit', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...files)
}

const STAGES = {
  lint: [tool('eslint', '.')],
  backend: [nodeTests(['rules', 'server', 'test/server'])],
  engine: [node('test/engine/build.js'), nodeTests(['test/engine'])],
  app: [node('test/engine/build.js'), tool('jest')],
  phone: [node('scripts/bundle.js'), nodeTests(['test/phone'], { ending: '.check.js' })],
  // These play in real time, so they are given room.
  browser: [nodeTests(['test/acceptance', 'test/browser'], { concurrency: 2 })],
  package: [nodeTests(['test/package'])]
}

const named = process.argv.slice(2)
const unknown = named.find(name => !(name in STAGES))
if (unknown) stop(`There is no stage "${unknown}". The stages are ${Object.keys(STAGES).join(', ')}.`)

const failed = (named.length ? named : Object.keys(STAGES)).filter(name => {
  say(`\n== ${name}`)
  const startMs = performance.now()
  const hasPassed = STAGES[name].every(command => run(command, { stdio: 'inherit' }))
  say(`== ${name} ${hasPassed ? 'passed' : 'failed'} in ${Math.round((performance.now() - startMs) / 1000)} s`)
  return !hasPassed
})

if (failed.length) stop(`\nFailed: ${failed.join(', ')}`)
say('\nAll stages passed.')
