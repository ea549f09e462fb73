// What only Chromium's own audio engine and collector can show.

import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { makeDelivery, tone } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { importPrepared, openPlayer, pressRapidly, scrubTo, watchDecoded } from '../support/browser-player.js'
import { largestStep, peak, toFrames } from '../support/recording-samples.js'

let backend, owner

before(async () => {
  backend = await startBackend()
  owner = await backend.addUser()
})

after(() => backend.stop())

async function play (t, title, files, { profile = 'high', ...options } = {}) {
  const project = await importPrepared(backend, owner, await makeDelivery(title, files), [profile])
  const preview = await openPlayer(backend, owner, project, { profile, ...options })
  t.after(preview.close)
  await preview.page.getByTestId('play-pause').tap()
  return { ...preview, project, from: await preview.recording.waitForSound() + toFrames(0.1) }
}

const steady = right => ({ channels: ['0.5', `${right}`], seconds: 60 })

const arrivals = (samples, level) => samples.filter((sample, index) => sample === level && samples[index - 1] < level).length

test('switches in quick succession keep the level and never click', async t => {
  const { page, recording, from } = await play(t, 'Steps', { 'A.wav': steady(0.5), 'B.wav': steady(-0.5) })
  await page.getByTestId('version-A').tap()
  await recording.waitFor((left, right) => right === 0.5)
  await pressRapidly(page, ['[data-testid=version-B]', '[data-testid=version-A]'])

  const { left, right } = await recording.read(from, await recording.now() + toFrames(0.1))
  assert.ok(arrivals(right, 0.5) > 5, `Only ${arrivals(right, 0.5)} switches were heard.`)
  assert.ok(largestStep(right) <= 0.0025, `The largest step is ${largestStep(right)}.`)
  assert.ok(peak(left.map(sample => sample - 0.5)) < 1e-6)
})

test('play, pause and seek in quick succession never click or overshoot', async t => {
  const { page, recording, from } = await play(t, 'Moves', { 'A.wav': steady(0.5) })
  const [toggle, waveform] = ['[data-testid=play-pause]', '[role=slider]']
  await pressRapidly(page, [toggle, toggle, waveform, waveform, waveform])

  const { left } = await recording.read(from, await recording.now() + toFrames(0.1))
  assert.ok(arrivals(left, 0.5) > 5, `Only ${arrivals(left, 0.5)} starts were heard.`)
  assert.ok(largestStep(left) <= 0.00125, `The largest step is ${largestStep(left)}.`)
  assert.ok(peak(left) < 0.5 + 1e-6)
})

test('Standard plays through its joins without a doubled or missing frame', async t => {
  const { recording, from } = await play(t, 'Joins', { 'A.wav': tone(20, { hertz: 100.125 }) }, { profile: 'standard' })
  const { left } = await recording.read(from, from + toFrames(8.5))
  assert.ok(largestStep(left) < 0.02, `The largest step is ${largestStep(left)}.`)
})

test('decoded audio does not pile up over many seeks', async t => {
  let countDecoded
  const files = { 'A.wav': tone(120), 'B.wav': tone(120), 'C.wav': tone(120) }
  const { page, recording } = await play(t, 'Seeks', files, { prepare: async page => { countDecoded = await watchDecoded(page) } })

  async function heldAfterSeeks () {
    for (let seek = 0; seek < 40; seek++) await scrubTo(page, (seek * 17 % 40) / 50 + 0.05)
    await recording.waitForSound()
    await recording.next(0.5)
    await countDecoded()
    return countDecoded()
  }

  const [first, , third] = [await heldAfterSeeks(), await heldAfterSeeks(), await heldAfterSeeks()]
  assert.ok(await page.evaluate(() => window.decoded.length) > 100)
  assert.ok(third < 2 * first && third < 64e6, `It held ${first} bytes, then ${third}.`)
})
