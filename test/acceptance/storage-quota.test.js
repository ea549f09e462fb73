import assert from 'node:assert/strict'
import { test } from 'node:test'

import { readStorage, setStorageLimit } from '../../server/storage/usage.js'
import { makeDelivery, tone } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { openPreview, openSong, signIn } from '../support/browser.js'
import { peak, toFrames } from '../support/recording-samples.js'

const MESSAGE = 'Your account has no room for the High profile. Free space on the website or keep using Standard.'
const LEVEL = 0.5
const WINDOW = toFrames(0.005)

test('with storage full, choosing High shows the quota message while Standard plays on', async t => {
  const backend = await startBackend()
  t.after(backend.stop)
  const owner = await backend.addUser()
  const project = await backend.importFolder(await makeDelivery('Full', { 'mix.wav': tone(90, { level: LEVEL }) }), owner)
  const { page, recording, close } = await openPreview({ url: backend.url, record: true })
  t.after(close)
  await signIn(page, owner)
  await openSong(page, project)
  await page.getByTestId('play-pause').tap()
  const from = await recording.waitForSound() + toFrames(0.1)
  setStorageLimit(backend.data, owner.id, readStorage(backend.data, owner.id).usedBytes)
  const buttonBefore = await page.getByTestId('version-A').boundingBox()

  await page.getByTestId('profile-high').tap()

  await page.getByText(MESSAGE, { exact: true }).waitFor()
  const { left } = await recording.read(from, await recording.now() + toFrames(1))
  for (let start = 0; start + WINDOW <= left.length; start += WINDOW) {
    assert.ok(Math.abs(peak(left.subarray(start, start + WINDOW)) - LEVEL) < 0.05, `The tone broke off ${start} frames in.`)
  }
  assert.equal(await page.getByTestId('play-pause').getAttribute('aria-label'), 'Pause')
  assert.deepEqual(await page.getByTestId('version-A').boundingBox(), buttonBefore)
})
