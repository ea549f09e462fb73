import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { makeDelivery, ruler } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { importPrepared, openPlayer } from '../support/browser-player.js'
import { levelDb, peak, rulerMark, rulerRuns, toFrames } from '../support/recording-samples.js'

const RAMP_FRAMES = toFrames(0.01)

let backend, owner

before(async () => {
  backend = await startBackend()
  owner = await backend.addUser()
})

after(() => backend.stop())

/** Shows the Project screen of an album of one-version songs, with High picked. */
async function openAlbum (t, title, sounds) {
  const files = Object.fromEntries(sounds.map((sound, index) => [`Song ${index + 1}/mix.wav`, sound]))
  const project = await importPrepared(backend, owner, await makeDelivery(title, files), ['high'])
  const preview = await openPlayer(backend, owner, project)
  t.after(preview.close)
  await preview.page.getByRole('button', { name: 'Back' }).tap()
  return preview
}

test('Transitions plays 10 s of tail, 2 s of silence and 10 s of head for each seam in turn', async t => {
  const { page, recording } = await openAlbum(t, 'Seams', [...'ABC'].map(label => ruler(label, 25)))
  await page.getByText('Transitions', { exact: true }).tap()
  const from = await recording.now()

  await page.getByTestId('play-transitions').tap()

  await page.getByTestId('seam-0').getByText('Playing').waitFor()
  await page.getByTestId('seam-1').getByText('Playing').waitFor()
  const lastHead = await recording.waitFor((left, right) => right === rulerMark('C'), { from })
  const sound = await recording.read(from, lastHead + toFrames(10.5))
  const runs = rulerRuns(sound)
  const tail = [toFrames(15) + RAMP_FRAMES, toFrames(25)]
  const head = [0, toFrames(10) - RAMP_FRAMES + 1]
  assert.deepEqual(
    runs.map(run => [run.label, run.position, run.position + run.frames]),
    [['A', ...tail], ['B', ...head], ['B', ...tail], ['C', ...head]]
  )
  for (const [first, second] of [runs.slice(0, 2), runs.slice(2)]) {
    const gap = sound.right.subarray(first.at + first.frames - from, second.at - from)
    assert.deepEqual([gap.length, peak(gap)], [toFrames(2), 0])
  }
})

test('an album plays a quiet song into a loud one with no gap, each at its own level', async t => {
  const [quiet, loud] = [2 ** -5, 0.75]
  const steady = level => ({ channels: [`${level}`, `${level}`], seconds: 3 })
  const { page, recording } = await openAlbum(t, 'Levels', [steady(quiet), steady(loud)])
  const from = await recording.now()

  await page.getByText(/^Play album$/).tap()

  const join = await recording.waitFor(left => left > 2 * quiet, { from })
  const first = await recording.read(join - toFrames(2.5), join)
  const second = await recording.read(join, join + toFrames(2.5))
  assert.deepEqual([...new Set(first.left), ...new Set(second.left)], [quiet, loud])
  assert.ok(levelDb(second.right) - levelDb(first.right) > 27)
})
