import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { SEGMENT_FRAMES } from '../../server/renditions/formats.js'
import { makeDelivery, tone } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { openPreview } from '../support/browser.js'
import { largestDifference, RATE } from '../support/recording-samples.js'
import { hear } from '../support/renditions.js'

const backend = await startBackend()
after(() => backend.stop())
const { page, close } = await openPreview({ url: 'about:blank' })
after(close)

const owner = await backend.addUser()
const frames = SEGMENT_FRAMES + 1
const folder = await makeDelivery('Song', {
  'a.wav': tone(0, { frames, hertz: 440.1 }),
  'b.wav': tone(0, { frames, hertz: 440.1, level: 1.5, args: ['-c:a', 'pcm_f32le'] })
})
const { songs: [{ versions }] } = await backend.importFolder(folder, owner)

async function decodeInBrowser (bytes) {
  const samples = await page.evaluate(async ({ base64, rate }) => {
    const file = Uint8Array.from(atob(base64), character => character.charCodeAt(0))
    const audio = await new OfflineAudioContext(2, 1, rate).decodeAudioData(file.buffer)
    return audio.getChannelData(0).join()
  }, { base64: bytes.toString('base64'), rate: RATE })
  return Float32Array.from(samples.split(','))
}

for (const profile of ['standard', 'high']) {
  test(`the browser decodes ${profile} segments exactly: a last one of one frame, and peaks above full scale`, async () => {
    for (const version of versions) {
      for (const { bytes, left } of (await hear(backend, owner, version, profile)).segments) {
        const decoded = await decodeInBrowser(bytes)
        assert.equal(decoded.length, left.length)
        assert.ok(largestDifference(decoded, left) < 1e-5)
      }
    }
  })
}
