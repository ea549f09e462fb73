import assert from 'node:assert/strict'
import { before, describe, test } from 'node:test'

import { addMember } from '../../server/catalog/index.js'
import { makeRulerSingle } from '../support/audio-files.js'
import { longPress, openComments, withStudio, writeComment } from '../support/browser-comments.js'
import { importPrepared, openPlayer, scrubTo } from '../support/browser-player.js'
import { readRuler, rulerMark, rulerPosition, rulerRuns, toFrames } from '../support/recording-samples.js'

const SONG_SECONDS = 140
const STAMP_SECONDS = 134
const FADE_FRAMES = 480

describe('comments', () => {
  const studio = withStudio()
  let project, song

  before(async () => {
    const { backend, engineer, artist } = studio
    const folder = await makeRulerSingle('Rulers', { A: SONG_SECONDS, B: SONG_SECONDS })
    project = await importPrepared(backend, engineer, folder, ['standard', 'high'])
    song = project.songs[0]
    addMember(backend.data, project.id, artist.id)
  })

  async function open (t) {
    const preview = await openPlayer(studio.backend, studio.engineer, project)
    t.after(preview.close)
    return preview
  }

  async function goToA (page, seconds, text) {
    await page.getByTestId('version-A').tap()
    await scrubTo(page, (seconds + 0.5) / SONG_SECONDS)
    await page.getByTestId('position').getByText(text).waitFor()
  }

  test("tapping a timestamp while A plays goes to that frame of the comment's version", async t => {
    const comment = await studio.asArtist.post(song, 'The lead drops here.', { on: 'B', timestampMs: STAMP_SECONDS * 1000 })
    const { page, recording } = await open(t)
    await goToA(page, 30, '0:30')
    await page.getByTestId('play-pause').tap()
    await openComments(page)
    const from = await recording.waitFor((left, right) => right === rulerMark('A'))

    await page.getByTestId(`stamp-${comment.id}`).tap()

    const arrival = await recording.waitFor((left, right) => right === rulerMark('B'), { from })
    const sound = await recording.read(from, arrival + toFrames(0.5))
    const runs = rulerRuns(sound)
    const [left, reached] = [runs[0], runs.at(-1)]
    const framesIn = reached.position - rulerPosition(STAMP_SECONDS)
    assert.deepEqual(runs.map(run => run.label), ['A', 'B'])
    assert.ok(left.position >= rulerPosition(30), 'A was playing from 0:30.')
    assert.ok(Math.abs(framesIn - FADE_FRAMES) <= 1, `B reached full level ${framesIn} frames after its stamp, not after one fade.`)
    assert.equal(readRuler(sound.left.at(-1), sound.right.at(-1)).position, reached.position + reached.frames - 1)
    assert.equal(await page.getByTestId('sheet-version-B').getAttribute('aria-checked'), 'true')
    assert.equal(await page.getByTestId('sheet-play-pause').getAttribute('aria-label'), 'Pause')
  })

  test('a comment posted on the website shows on the open Player, and in the sheet with a new dot', async t => {
    const { page } = await open(t)
    await openComments(page)
    await page.getByTestId('close-comments').tap()
    await page.getByTestId('comments-new').waitFor({ state: 'detached' })

    const comment = await studio.asArtist.post(song, 'Love the wider chorus.', { on: 'A', timestampMs: 5000 })

    await page.getByTestId('comments-new').waitFor()
    await openComments(page)
    await page.getByTestId(`new-${comment.id}`).waitFor()
    assert.equal(await page.getByTestId(`body-${comment.id}`).textContent(), 'Love the wider chorus.')
  })

  test('the sheet opens fully expanded, with its input in sight and stamped', async t => {
    const { page } = await open(t)
    await goToA(page, 45, '0:45')

    await openComments(page)

    const screen = page.viewportSize()
    const input = await page.getByTestId('comment-input').boundingBox()
    assert.deepEqual(await page.getByTestId('comments-sheet').boundingBox(), { x: 0, y: 0, ...screen })
    assert.ok(input.y + input.height <= screen.height)
    assert.equal(await page.getByTestId('draft-stamp').textContent(), 'A · 0:45')
  })

  test('a comment written in airplane mode shows "Sending…", and is sent on reconnecting', async t => {
    const { page } = await open(t)
    const copies = async () => (await studio.asEngineer.list(song)).filter(({ body }) => body === 'From the plane.').length
    await openComments(page)
    await page.context().setOffline(true)

    await writeComment(page, 'From the plane.')

    await page.getByText('Sending…').waitFor()
    assert.equal(await copies(), 0)
    await page.context().setOffline(false)
    await page.getByText('Sending…').waitFor({ state: 'detached' })
    assert.equal(await copies(), 1)
    assert.equal(await page.getByTestId('comment-list').getByText('From the plane.').count(), 1)
  })

  test("one's own comment can be edited from its menu, and nobody else's", async t => {
    const mine = await studio.asEngineer.post(song, 'Vocal up.', { on: 'A', timestampMs: 0 })
    const theirs = await studio.asArtist.post(song, 'Agreed.', { parentId: mine.id })
    const { page } = await open(t)
    await openComments(page)

    await longPress(page, mine)
    await page.getByTestId('menu-edit').tap()
    assert.equal(await page.getByTestId('comment-input').inputValue(), 'Vocal up.')
    await page.waitForFunction(() => document.activeElement.dataset.testid === 'comment-input')
    await writeComment(page, 'Vocal down.')

    await page.getByTestId(`comment-${mine.id}`).getByText('edited').waitFor()
    assert.equal(await page.getByTestId(`body-${mine.id}`).textContent(), 'Vocal down.')
    await longPress(page, theirs)
    assert.equal(await page.getByTestId('menu-reply').count(), 1)
    assert.equal(await page.getByTestId('menu-edit').count(), 0)
  })
})
