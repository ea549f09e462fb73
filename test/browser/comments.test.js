import assert from 'node:assert/strict'
import { before, describe, test } from 'node:test'

import { addMember } from '../../server/catalog/index.js'
import { makeRulerSingle } from '../support/audio-files.js'
import { openComments, withStudio, writeComment } from '../support/browser-comments.js'
import { importPrepared, openPlayer } from '../support/browser-player.js'

const SONG_SECONDS = 100
const COMMENT_COUNT = 50

describe('a long list of comments', () => {
  const studio = withStudio()
  let project, song, comments

  before(async () => {
    const { backend, engineer, artist } = studio
    project = await importPrepared(backend, engineer, await makeRulerSingle('Long', { A: SONG_SECONDS }), ['standard'])
    song = project.songs[0]
    addMember(backend.data, project.id, artist.id)
    comments = backend.addComments(song, artist, COMMENT_COUNT)
  })

  /** Resolves with the top of a comment's row once that has held still for several frames. */
  const topOf = (page, { id }) => page.getByTestId(`comment-${id}`).evaluate(async row => {
    const tops = []
    while (tops.length < 20 || new Set(tops.slice(-20)).size > 1) {
      await new Promise(resolve => requestAnimationFrame(resolve))
      tops.push(Math.round(row.getBoundingClientRect().top))
    }
    return tops.at(-1)
  })

  /** Waits until a finger on the start of this text would land on it. */
  const untilInSight = async (page, text) => page.waitForFunction(element => {
    const { x, y } = element.getBoundingClientRect()
    return document.elementFromPoint(x + 10, y + 10) === element
  }, await text.elementHandle())

  async function open (t) {
    const { page, close } = await openPlayer(studio.backend, studio.engineer, project, { profile: 'standard', record: false })
    t.after(close)
    return page
  }

  /** Opens the sheet and drags the list up with a finger, which lands on a comment. */
  async function openScrolled (t) {
    const page = await open(t)
    await openComments(page)
    const { x, y } = await page.getByTestId(`body-${comments[3].id}`).boundingBox()
    const devtools = await page.context().newCDPSession(page)
    const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
    const topBefore = await topOf(page, comments[5])

    await touch('touchStart', { x: x + 10, y: y + 10 })
    for (let step = 1; step <= 15; step++) await touch('touchMove', { x: x + 10, y: y + 10 - step * 20 })
    await topOf(page, comments[5])
    await touch('touchEnd')

    assert.ok(await topOf(page, comments[5]) < topBefore, 'The list scrolled.')
    return page
  }

  test('scrolling never seeks, and a tap on the text does, keeping the scroll position and the draft', async t => {
    const page = await openScrolled(t)
    assert.equal(await page.getByTestId('sheet-position').textContent(), '0:00')
    await page.getByTestId('comment-input').fill('Half a thought')
    const top = await topOf(page, comments[5])

    await page.getByTestId(`body-${comments[5].id}`).tap()

    await page.getByTestId('sheet-position').getByText('0:10').waitFor()
    assert.equal(await topOf(page, comments[5]), top)
    assert.equal(await page.getByTestId('comment-input').inputValue(), 'Half a thought')
    assert.equal(await page.getByTestId('draft-stamp').textContent(), 'A · 0:00')
  })

  test('comments that arrive above or among the rows being read move none of them', async t => {
    const page = await openScrolled(t)
    const read = comments[6]
    const top = await topOf(page, read)

    await studio.asArtist.post(song, 'Above', { on: 'A', timestampMs: 1 })
    await page.getByText(`${COMMENT_COUNT + 1} threads`).waitFor()
    assert.equal(await topOf(page, read), top)

    const among = await studio.asArtist.post(song, 'Among', { on: 'A', timestampMs: read.timestampMs - 1 })
    await page.getByTestId(`new-${among.id}`).waitFor()
    assert.equal(await topOf(page, read), top)

    await page.getByTestId('show-arrivals').tap()
    assert.equal(await topOf(page, among), top)
  })

  test('a comment that arrives below the rows in view comes on a card, whose Show shows it; the sheet then opens at it while it is pinned', async t => {
    const page = await openScrolled(t)
    const below = await studio.asArtist.post(song, 'Below, and at 1:35', { on: 'A', timestampMs: 81_000 })
    const body = page.getByTestId(`body-${below.id}`)

    await page.getByTestId('show-arrivals').getByText('Below').tap()
    await untilInSight(page, body)
    await page.getByTestId('show-arrivals').waitFor({ state: 'detached' })

    await body.getByRole('link').tap()
    await page.getByTestId('sheet-position').getByText('1:35').waitFor()
    await page.getByTestId('close-comments').tap()
    await page.getByTestId('comments-sheet').waitFor({ state: 'detached' })
    await openComments(page)
    await untilInSight(page, body)
  })

  test('a long address wraps inside its alert', async t => {
    const page = await open(t)
    const toast = page.getByTestId('toast')

    // Alerts come by the socket, which may not be open yet.
    for (let posts = 0; posts < 200 && !await toast.isVisible(); posts++) {
      await studio.asArtist.post(song, `https://example.com/${'w'.repeat(100)}`)
      await page.waitForTimeout(250)
    }

    assert.equal(await toast.evaluate(element => element.scrollWidth - element.clientWidth), 0)
  })

  test("one's own comment is scrolled into view, and its markup stays text", async t => {
    const page = await openScrolled(t)
    const text = '<script>alert(1)</script> <b>صوت</b> 🎸'
    await page.getByTestId('remove-stamp').tap()

    await writeComment(page, text)

    const body = page.getByTestId('comment-list').getByText(text, { exact: true })
    await untilInSight(page, body)
    assert.equal(await body.evaluate(element => element.childElementCount), 0)
  })
})
