import assert from 'node:assert/strict'
import { test } from 'node:test'

import { makeRulerSingle } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { importPrepared, openPlayer, scrubTo } from '../support/browser-player.js'
import { LSB, readRuler, rulerMark, rulerRuns, toFrames } from '../support/recording-samples.js'

const SONG_SECONDS = 86
const RAMP_FRAMES = toFrames(0.01)

test('tapping B while A plays at 1:05 carries on from there, with no gap', async t => {
  const backend = await startBackend()
  t.after(backend.stop)
  const owner = await backend.addUser()
  const project = await importPrepared(backend, owner, await makeRulerSingle('Switch', { A: SONG_SECONDS, B: SONG_SECONDS }), ['high'])
  const { page, recording, close } = await openPlayer(backend, owner, project)
  t.after(close)
  await page.getByTestId('version-A').tap()
  await scrubTo(page, 63 / SONG_SECONDS)
  await page.getByTestId('play-pause').tap()
  const from = await recording.waitFor((left, right) => right === rulerMark('A') && left >= toFrames(65) * LSB)

  await page.getByTestId('version-B').tap()

  const heardAt = await recording.waitFor((left, right) => readRuler(left, right)?.label === 'B', { from })
  const sound = await recording.read(from, heardAt + toFrames(0.5))
  const [before, after, ...others] = rulerRuns(sound)
  assert.deepEqual([before.label, after.label, others], ['A', 'B', []])
  assert.ok(after.at - before.at - before.frames <= RAMP_FRAMES)
  const slip = sound.left.findIndex((sample, index) => Math.abs(sample / LSB - before.position - index) > 2)
  assert.equal(slip, -1, 'Every frame, those of the ramp too, follows the one before at full level.')
  assert.match(await page.getByTestId('position').innerText(), /^1:(0[5-9]|[12]\d)/)
})
