import assert from 'node:assert/strict'
import { test } from 'node:test'

import { makeRulerSingle } from '../support/audio-files.js'
import { withStudio } from '../support/browser-comments.js'
import { assertStartsAt, hear, importPrepared, openPlayer } from '../support/browser-player.js'
import { readRuler, toFrames } from '../support/recording-samples.js'

const NOTE_SECONDS = Array.from({ length: 15 }, (_, index) => 4 + 3.5 * index)
const LEAD_SECONDS = 3
const LOOP_SECONDS = 8

const studio = withStudio()

test('15 notes are checked against a new mix with one tap each, in one place, on the smallest phone at 200% text', async t => {
  const { backend, engineer, asEngineer } = studio
  const project = await importPrepared(backend, engineer, await makeRulerSingle('Notes', { A: 60, B: 60 }), ['high'])
  for (const [index, seconds] of NOTE_SECONDS.entries()) {
    await asEngineer.post(project.songs[0], `Note ${index + 1}.`, { on: 'A', timestampMs: seconds * 1000 })
  }
  const player = await openPlayer(backend, engineer, project, { width: 320, height: 568 })
  const { page, recording } = player
  t.after(player.close)
  await page.evaluate(() => { document.documentElement.style.fontSize = '200%' })

  // Controls are found as a screen reader finds them.
  await page.getByRole('button', { name: 'Go to 0:04 in version A' }).tap()
  await page.getByRole('radio', { name: 'Version A', checked: true }).waitFor()
  await page.getByRole('radio', { name: 'Version B' }).tap()
  await page.getByRole('switch', { name: 'Loop' }).tap()
  await page.getByRole('button', { name: 'Play', exact: true }).tap()
  await recording.waitForSound()
  const { x, y, width, height } = await page.getByRole('button', { name: 'Next comment' }).boundingBox()
  const tapNext = () => page.touchscreen.tap(x + width / 2, y + height / 2)

  let passage
  for (const [index, seconds] of [...NOTE_SECONDS.entries()].slice(1)) {
    passage = (await hear(player, tapNext, 'B', seconds - LEAD_SECONDS)).at(-1)
    assertStartsAt(passage, 'B', seconds - LEAD_SECONDS)
    await page.getByTestId('pinned-comment').getByText(`Note ${index + 1}.`).waitFor()
  }

  const [whole, again] = (await hear(player, () => {}, 'B', NOTE_SECONDS.at(-1) - LEAD_SECONDS)).slice(-2)
  assert.equal(whole.at - whole.position, passage.at - passage.position)
  assert.equal(again.at - again.position - (whole.at - whole.position), toFrames(LOOP_SECONDS))

  await page.getByRole('button', { name: 'Flip to A' }).tap()
  await recording.waitFor((left, right) => readRuler(left, right)?.label === 'A')
  await page.getByRole('switch', { name: 'Loop', checked: true }).waitFor()

  await page.getByRole('button', { name: 'Reply to Engineer' }).tap()
  await page.getByText('Replying to Engineer').waitFor()
})
