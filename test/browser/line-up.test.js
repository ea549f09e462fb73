import assert from 'node:assert/strict'
import path from 'node:path'
import { after, test } from 'node:test'

import { makeDelivery } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { importPrepared, openPlayer, pressRapidly, scrubTo } from '../support/browser-player.js'
import { largestDifference, LSB, rulerChannels, toFrames } from '../support/recording-samples.js'
import { decodeFile } from '../support/renditions.js'

const SECONDS = 40
const DELAY_FRAMES = 72_007
// The left channel counts the music's frames. The right plays plucked notes that never repeat, for the import to line up.
const NOTES = '0.4*exp(-4*mod(7*t,1))*(2*mod(t*(110+mod(137*pow(floor(7*t),2),701)),1)-1)'
const mix = { channels: [rulerChannels('A')[0], NOTES], seconds: SECONDS }
const delayed = { ...mix, args: ['-af', `adelay=${DELAY_FRAMES}S:all=1`, '-c:a', 'pcm_s24le'] }

const backend = await startBackend()
const owner = await backend.addUser()
const folder = await makeDelivery('Pre-roll', { 'Mix 1.wav': mix, 'Mix 2.wav': delayed })
const file = await decodeFile(path.join(folder, 'Mix 1.wav'))
const { page, recording, close } = await openPlayer(backend, owner, await importPrepared(backend, owner, folder, ['high']))

after(() => close().finally(backend.stop))

const frameOf = sample => Math.round(sample / LSB)
const bothLoaded = () => page.getByRole('radio', { disabled: true }).first().waitFor({ state: 'detached' })

/** How far the music is ahead of the audio clock, which only a jump changes. */
async function lead () {
  const { from, left } = await recording.next(0.3)
  return frameOf(left.at(-1)) - from - left.length
}

test('a file and a delayed copy, switched 200 times among seeks, give one unbroken signal', async () => {
  assert.match(await page.getByTestId('audible-version').textContent(), /^Mix 2\.wav · .*Lined up by 1\.5 s$/)
  await page.getByTestId('play-pause').tap()

  for (const seconds of [20, 3, 17, 5, 23, 1, 15, 7, 21, 9]) {
    const scrubbed = await recording.now()
    await scrubTo(page, (toFrames(seconds) + DELAY_FRAMES) / (toFrames(SECONDS) + DELAY_FRAMES))
    const from = await recording.waitFor(left => frameOf(left) === toFrames(seconds + 0.3), { from: scrubbed }) + toFrames(0.02)
    await bothLoaded()

    await pressRapidly(page, ['[data-testid=version-A]', '[data-testid=version-B]'], 20)

    const heard = await recording.read(from, await recording.now() + toFrames(0.1))
    const start = frameOf(heard.left[0])
    for (const side of ['left', 'right']) assert.ok(largestDifference(heard[side], file[side].subarray(start)) < 1e-6, `After the seek to ${seconds} s`)
  }
})

test('as delivered, a switch jumps the music by the delay, and lined up again it does not', async () => {
  async function jumpAt (testID) {
    const before = await lead()
    await page.getByTestId(testID).tap()
    return await lead() - before
  }

  const jumps = []
  for (const testID of ['line-up', 'version-A', 'line-up', 'version-B']) jumps.push(await jumpAt(testID))

  assert.deepEqual(jumps, [0, DELAY_FRAMES, 0, 0])
})
